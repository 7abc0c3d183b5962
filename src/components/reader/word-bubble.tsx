import type { WordInSentence } from '@glosa/core/book';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Announcement } from '@/components/ui/announcement';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { useAccount } from '@/hooks/use-services';
import { useStore, useStoreSelector } from '@/hooks/use-store';
import type { Reading } from '@/services/reading/reading';
import { findSavedTranslation } from '@/services/reading/saved-words';

import { BUBBLE_TAIL, BubbleBody, BubbleTail } from './bubble';
import { HEADER_HEIGHT } from './dimensions';

const SCREEN_GAP = Space.xs;

/**
 * A box that reaches from the nearer side to as far beyond the word. The bubble is centred in it,
 * and stretches it inwards when it is wider, so it stays on screen without being measured.
 */
function lane(middle: number, width: number): ViewStyle {
  return {
    [middle < width / 2 ? 'left' : 'right']: SCREEN_GAP,
    minWidth: 2 * (Math.min(middle, width - middle) - SCREEN_GAP),
    maxWidth: width - 2 * SCREEN_GAP,
  };
}

type WordBubbleProps = { reading: Reading; onPress(word: WordInSentence): void };

/** It lies over the header too, which is where it goes for a word of the first line. */
export function WordBubble({ reading: { session, taps }, onPress }: WordBubbleProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'bubble' });
  const tapped = useStore(taps.tapped);
  const gloss = useStore(taps.gloss);
  const savedWords = useStore(useAccount().words.all);
  const width = useStoreSelector(session.state, ({ view }) => view?.page.format.width);
  const accessibilityHint = t('opens');
  if (!tapped || !width) return null;

  const savedTranslation = findSavedTranslation(tapped.word, gloss, savedWords);
  const glossText = gloss?.kind === 'found' ? gloss.text : t(gloss?.kind ?? 'loading');
  const text = savedTranslation ?? glossText;
  const muted = savedTranslation === null && gloss?.kind !== 'found';
  const middle = tapped.box.x + tapped.box.width / 2;
  const bottom = Math.floor(HEADER_HEIGHT + tapped.box.y - BUBBLE_TAIL);
  return (
    <>
      {(gloss || savedTranslation !== null) && <Announcement message={text} />}
      <View style={[styles.lane, lane(middle, width), { minHeight: bottom }]}>
        <Touchable
          testID="bubble"
          aria-label={text}
          aria-busy={!gloss}
          accessibilityHint={accessibilityHint}
          onPress={() => onPress(tapped.word)}
          style={styles.target}>
          <BubbleBody text={text} muted={muted} />
        </Touchable>
      </View>
      <BubbleTail
        muted={muted}
        style={[styles.tail, { left: middle - BUBBLE_TAIL, top: bottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  target: { justifyContent: 'flex-end' },
  tail: { position: 'absolute', pointerEvents: 'none' },
});
