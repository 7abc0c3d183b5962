import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { dueBy } from '@glosa/core/scheduling';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { usePremium } from '@/hooks/use-premium';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { liveWords } from '@/utils/word-lists';

import { PracticeSheet } from './practice-sheet';
import { ReadOnlyNotice } from './read-only-notice';

export function WordsOverview({ today }: { today: number }) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const { words } = useAccount();
  const premium = usePremium();
  const all = useFocusedStore(words.all);
  const readOnly = useFocusedStore(words.readOnly);
  const waiting = useFocusedStore(words.waiting);
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const due = liveWords(all, readOnly).filter(dueBy(today)).length;
  return (
    <>
      <Row wrap>
        <Button
          variant={due > 0 ? 'primary' : 'secondary'}
          label={t('review', { due })}
          onPress={() => navigation.navigate('Review')}
          style={styles.reviewButton}
        />
        <Button
          variant="secondary"
          label={t('practice.title')}
          onPress={() => setIsPracticeOpen(true)}
          style={styles.practiceButton}
        />
      </Row>
      {readOnly.size > 0 ? (
        <ReadOnlyNotice
          subject={t('readOnly.some', { count: readOnly.size })}
          waiting={waiting.size}
        />
      ) : (
        !premium && (
          <AppText variant="small" color="textSecondary" centered>
            {t('freeCount', { saved: all.size, limit: FREE_SAVED_WORDS })}
          </AppText>
        )
      )}
      {isPracticeOpen && <PracticeSheet onClose={() => setIsPracticeOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  reviewButton: { flexGrow: 4 },
  practiceButton: { flexGrow: 1 },
});
