import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ChapterOffer } from '@/components/tutor/chapter-offer';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Space, TOUCH_TARGET } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { usePalette } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import type { ReadingSession } from '@/services/reading/session';
import { percentAt, percentRead } from '@/services/reading/view';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

type ReaderFooterProps = { session: ReadingSession; actions: ReaderActions };

/** It keeps its height when it is empty, so that the page above never changes size. */
export function ReaderFooter({ session, actions }: ReaderFooterProps) {
  const { t } = useTranslation(['reader', 'common']);
  const palette = usePalette();
  const { view, finished, waiting } = useStore(session.state);
  const returnPlace = useStore(session.returnPlace);
  if (!view || finished) return <Row style={styles.footer} />;

  const { outline } = view.book;
  const { count, exact } = view.page.pagesLeft;
  const part = outline.chapters.length > 1 ? 'chapter' : 'story';
  const pagesLeft = t(`left.${part}.${exact ? 'exact' : 'about'}`, { count });
  const percent = Math.floor(percentRead(view));
  return (
    <Row style={[styles.footer, { paddingHorizontal: view.page.format.column.x }]}>
      {returnPlace !== null && (
        <Touchable onPress={actions.jumpBack} style={styles.control}>
          <Icon name="arrow-u-left-top" size={18} color="accent" />
          <AppText variant="smallStrong" color="accent" {...ONE_LINE}>
            {t('jumpBack', { percent: Math.floor(percentAt(outline, returnPlace)) })}
          </AppText>
        </Touchable>
      )}
      <ChapterOffer view={view} onOpen={(name) => actions.open({ name })} />
      <Touchable
        aria-label={t('progress.summary', { pagesLeft, percent })}
        onPress={() => actions.open({ name: 'progress' })}
        style={[styles.control, styles.wide]}>
        <AppText variant="caption" color="textSecondary" style={styles.wide} {...ONE_LINE}>
          {returnPlace === null && pagesLeft}
        </AppText>
        {waiting && <ActivityIndicator aria-label={t('common:loading')} color={palette.accent} />}
        <AppText testID="percent-read" variant="caption" color="textSecondary" {...ONE_LINE}>
          {t('percent', { percent })}
        </AppText>
        <Icon name="ray-vertex" size={22} color="textSecondary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { height: TOUCH_TARGET },
  control: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  wide: { flex: 1 },
});
