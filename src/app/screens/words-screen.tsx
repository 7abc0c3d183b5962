import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressButton } from '@/components/tutor/progress-links';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NoWords } from '@/components/words/no-words';
import { PracticeSheet } from '@/components/words/practice-sheet';
import { WordList } from '@/components/words/word-list';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';

export function WordsScreen() {
  const { t } = useTranslation('words');
  const all = useFocusedStore(useAccount().words.all);
  const [choosingPractice, setChoosingPractice] = useState(false);
  return (
    <Screen inTabs>
      <TabHeader tab="Words">
        {all.size === 0 ? (
          <ProgressButton />
        ) : (
          <Button
            compact
            variant="secondary"
            icon="shuffle-variant"
            label={t('practice.title')}
            onPress={() => setChoosingPractice(true)}
          />
        )}
      </TabHeader>
      {all.size > 0 ? <WordList all={all} /> : <NoWords />}
      {choosingPractice && <PracticeSheet onClose={() => setChoosingPractice(false)} />}
    </Screen>
  );
}
