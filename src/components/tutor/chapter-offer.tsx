import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { useLookUpCount } from '@/hooks/tutor/use-look-up-count';
import { isLastPage, type PageView } from '@/services/reading/view';
import { chapterSpan, type Span } from '@/services/tutor/places';

import type { ChapterList } from './chapter-words-sheet';

const ICONS: Record<ChapterList, IconName> = {
  'key-words': 'key-outline',
  'look-ups': 'gesture-tap',
};

type ChapterLinkProps = { list: ChapterList; onOpen(list: ChapterList): void };

export function ChapterLink({ list, onOpen }: ChapterLinkProps) {
  const { t } = useTranslation('tutor');
  return (
    <Touchable onPress={() => onOpen(list)} style={styles.link}>
      <Icon name={ICONS[list]} size={18} color="accent" />
      <AppText
        variant="smallStrong"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {t(`${list}.link`)}
      </AppText>
    </Touchable>
  );
}

type LookUpsLinkProps = Pick<ChapterLinkProps, 'onOpen'> & {
  bookId: string;
  span: Span;
  otherwise: ReactNode;
};

function LookUpsLink({ bookId, span, onOpen, otherwise }: LookUpsLinkProps) {
  return useLookUpCount(bookId, span) > 0 ? (
    <ChapterLink list="look-ups" onOpen={onOpen} />
  ) : (
    otherwise
  );
}

type ChapterOfferProps = Pick<ChapterLinkProps, 'onOpen'> & { view: PageView };

/** For the Reader's footer: a link on a chapter's first page, and another on its last. */
export function ChapterOffer({ view, onOpen }: ChapterOfferProps) {
  const { outline } = view.book;
  const span = chapterSpan(outline, view.page.chapter);
  const keyWords = view.page.start <= span.start && (
    <ChapterLink list="key-words" onOpen={onOpen} />
  );
  const endsChapter = view.page.end >= span.end || isLastPage(view);
  if (!endsChapter) return keyWords;
  return <LookUpsLink bookId={outline.id} span={span} onOpen={onOpen} otherwise={keyWords} />;
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: Space.xs },
  label: { flexShrink: 1 },
});
