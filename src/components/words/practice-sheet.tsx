import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useBookTitles } from '@/hooks/use-book-titles';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import { countByBook, liveWords, PRACTICE_ROUND } from '@/utils/word-lists';

export function PracticeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const { words } = useAccount();
  const live = liveWords(useStore(words.all), useStore(words.readOnly));
  const titles = useBookTitles();
  const choices = [
    { bookId: null, label: t('practice.all'), count: live.length },
    // A removed import has no title, so its words are offered only under "All words".
    ...countByBook(live).flatMap(([bookId, count]) => {
      const label = titles.get(bookId);
      return label === undefined ? [] : { bookId, label, count };
    }),
  ];

  function practise(bookId: string | null) {
    onClose();
    navigation.navigate('Review', { practice: { bookId } });
  }

  return (
    <Sheet label={t('practice.title')} onClose={onClose}>
      <View>
        <AppText role="heading" variant="heading">
          {t('practice.title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('practice.message', { size: PRACTICE_ROUND })}
        </AppText>
      </View>
      {choices.map(({ bookId, label, count }) => (
        <ListRow
          key={bookId}
          icon={bookId ? 'book-outline' : 'cards-outline'}
          label={label}
          detail={t('count', { count })}
          onPress={() => practise(bookId)}
        />
      ))}
    </Sheet>
  );
}
