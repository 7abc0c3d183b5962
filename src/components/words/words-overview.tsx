import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { dueBy } from '@glosa/core/scheduling';
import { useTranslation } from 'react-i18next';

import { ProgressAndExport } from '@/components/tutor/progress-links';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { usePremium } from '@/hooks/use-premium';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { liveWords } from '@/utils/word-lists';

import { ReadOnlyNotice } from './read-only-notice';

export function WordsOverview({ today }: { today: number }) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const { words } = useAccount();
  const premium = usePremium();
  const all = useFocusedStore(words.all);
  const readOnly = useFocusedStore(words.readOnly);
  const waiting = useFocusedStore(words.waiting);
  const due = liveWords(all, readOnly).filter(dueBy(today)).length;
  return (
    <>
      <Button
        variant={due > 0 ? 'primary' : 'secondary'}
        label={t('review', { due })}
        onPress={() => navigation.navigate('Review')}
      />
      <ProgressAndExport />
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
    </>
  );
}
