import { TabHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NoWords } from '@/components/words/no-words';
import { WordList } from '@/components/words/word-list';
import { WordsHeaderActions } from '@/components/words/words-header-actions';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';

export function WordsScreen() {
  const all = useFocusedStore(useAccount().words.all);
  const hasWords = all.size > 0;
  return (
    <Screen inTabs>
      <TabHeader tab="Words">
        <WordsHeaderActions hasWords={hasWords} />
      </TabHeader>
      {hasWords ? <WordList all={all} /> : <NoWords />}
    </Screen>
  );
}
