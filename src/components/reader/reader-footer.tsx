import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { useChapterOffer } from '@/hooks/reader/use-chapter-offer';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useSettledState } from '@/hooks/reader/use-settled-state';
import { usePalette } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import type { Reading } from '@/services/reading/reading';
import { percentAt, percentRead, type PageView } from '@/services/reading/view';

import { ChapterLink } from './chapter-link';
import { BAR_TEXT_PROPS, FOOTER_HEIGHT } from './dimensions';
import { ListenPanel } from './listen-panel';
import { TextLink } from './text-link';

const MIN_WIDTH_FOR_TWO_LINKS = 340;

type PageStatusProps = {
  view: PageView;
  waiting: boolean;
  returnPosition: number | null;
  actions: ReaderActions;
};

function PageStatus({ view, waiting, returnPosition, actions }: PageStatusProps) {
  const { t } = useTranslation(['reader', 'common']);
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const offeredList = useChapterOffer(view);

  const { outline } = view.book;
  const { column } = view.page.format;
  const { count, exact } = view.page.pagesLeft;
  const unit = outline.chapters.length > 1 ? 'chapter' : 'story';
  const pagesLeft = t(`left.${unit}.${exact ? 'exact' : 'about'}`, { count });
  const percent = Math.floor(percentRead(view));
  const canReturn = returnPosition !== null;
  const fitsOffer = !canReturn || column.width >= MIN_WIDTH_FOR_TWO_LINKS * fontScale;
  return (
    <Row style={[styles.fill, { paddingHorizontal: column.x }]}>
      {canReturn && (
        <TextLink
          icon="arrow-u-left-top"
          label={t('jumpBack', { percent: Math.floor(percentAt(outline, returnPosition)) })}
          onPress={actions.jumpBack}
        />
      )}
      {offeredList && fitsOffer && <ChapterLink list={offeredList} actions={actions} />}
      <Touchable
        aria-label={t('progress.summary', { pagesLeft, percent })}
        onPress={() => actions.open({ name: 'progress' })}
        style={styles.progress}>
        <AppText variant="caption" color="textSecondary" style={styles.fill} {...BAR_TEXT_PROPS}>
          {!canReturn && !offeredList && pagesLeft}
        </AppText>
        {waiting && <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />}
        <AppText testID="percent-read" variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
          {t('percent', { percent })}
        </AppText>
        <Icon name="ray-vertex" size={22} color="textSecondary" />
      </Touchable>
      <IconButton
        icon="headphones"
        color="textSecondary"
        label={t('listen.title')}
        onPress={actions.listen}
        style={styles.listen}
      />
    </Row>
  );
}

type ReaderFooterProps = { reading: Reading; actions: ReaderActions };

/** It keeps its height when it is empty, so that the page above never changes size. */
export function ReaderFooter({ reading: { session, narrator }, actions }: ReaderFooterProps) {
  const { view, finished, waiting } = useSettledState(session);
  const returnPosition = useStore(session.returnPlace);
  const isListening = useStore(narrator.active);
  if (isListening) return <ListenPanel narrator={narrator} actions={actions} />;
  return (
    <View style={styles.footer}>
      {view && !finished && (
        <PageStatus
          view={view}
          waiting={waiting}
          returnPosition={returnPosition}
          actions={actions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { height: FOOTER_HEIGHT },
  fill: { flex: 1 },
  progress: { flex: 1, minWidth: 64, flexDirection: 'row', alignItems: 'center', gap: Space.xs },
  // Aligns the icon, not its touch target, with the edge of the text.
  listen: { marginLeft: -Space.xs, marginRight: -Space.md },
});
