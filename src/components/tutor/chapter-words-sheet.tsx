import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { LoadingState } from '@/components/ui/states';
import { useLoaded } from '@/hooks/use-loaded';
import { useAccount } from '@/hooks/use-services';
import type { PageView } from '@/services/reading/view';
import { findKeyWords, findLookUps } from '@/services/tutor/chapter-words';

import { ChapterWordRow } from './chapter-word-row';

const FINDERS = { 'key-words': findKeyWords, 'look-ups': findLookUps };

export type ChapterList = keyof typeof FINDERS;

type ChapterWordsSheetProps = { list: ChapterList; view: PageView; onClose(): void };

export function ChapterWordsSheet({ list, view, onClose }: ChapterWordsSheetProps) {
  const { t } = useTranslation(['tutor', 'common']);
  const account = useAccount();
  const { outline } = view.book;
  const { value, reload } = useLoaded(list, () => FINDERS[list](account, outline, view.place));
  const part = outline.chapters.length > 1 ? 'chapter' : 'story';
  return (
    <Sheet label={t(`${list}.title`)} onClose={onClose}>
      <View>
        <AppText role="heading" variant="heading">
          {t(`${list}.title`)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`${list}.${part}`)}
        </AppText>
      </View>
      {value?.incomplete && (
        <Banner
          message={t('chapterWords.incomplete')}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
      {value?.words.length === 0 && !value.incomplete && <Banner message={t(`${list}.empty`)} />}
      {value ? (
        <View role="list">
          {value.words.map((entry) => (
            <ChapterWordRow
              key={`${entry.word.sentence.id} ${entry.word.token}`}
              bookId={outline.id}
              entry={entry}
              unread={list === 'key-words'}
            />
          ))}
        </View>
      ) : (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ loading: { height: 160 } });
