import { indexAtPlace } from '@glosa/core/book';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { percentRead, type PageView } from '@/services/reading/view';

import { FooterPopover } from './footer-popover';
import { ProgressSlider } from './progress-slider';

type ProgressPanelProps = { view: PageView; actions: ReaderActions };

/** While the slider is held, this names the chapter under it. The page moves on release. */
export function ProgressPanel({ view, actions }: ProgressPanelProps) {
  const { t } = useTranslation('reader');
  const [held, setHeld] = useState<number | null>(null);

  const { chapters, length } = view.book.outline;
  const placeAt = (percent: number) => Math.round((length * percent) / 100);
  const percent = held ?? percentRead(view);
  const chapter = held === null ? view.page.chapter : indexAtPlace(chapters, placeAt(held));
  const previous = chapters.findLast(({ place }) => place < view.page.start);
  const next = chapters[view.page.chapter + 1];

  function release(at: number) {
    setHeld(null);
    actions.jumpTo(placeAt(at));
  }

  return (
    <FooterPopover onClose={actions.close}>
      <Row style={styles.titles}>
        <Fill>
          <AppText variant="smallStrong" numberOfLines={1}>
            {chapters[chapter]?.title}
          </AppText>
        </Fill>
        <AppText variant="small" color="textSecondary">
          {t('percent', { percent: Math.floor(percent) })}
        </AppText>
      </Row>
      <Row gap="xs">
        <IconButton
          icon="page-first"
          label={t('progress.previous')}
          disabled={!previous}
          onPress={() => previous && actions.jumpTo(previous.place)}
        />
        <ProgressSlider percent={percent} onSlide={setHeld} onRelease={release} />
        <IconButton
          icon="page-last"
          label={t('progress.next')}
          disabled={!next}
          onPress={() => next && actions.jumpTo(next.place)}
        />
      </Row>
    </FooterPopover>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: Space.md, paddingTop: Space.sm },
});
