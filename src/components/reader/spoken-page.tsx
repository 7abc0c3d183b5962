import type { Sentence } from '@glosa/core/book';
import { useEffect, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useSettledState } from '@/hooks/reader/use-settled-state';
import { sentenceBoxes } from '@/services/layout/geometry';
import { sentencesOn, type Page } from '@/services/layout/page';
import type { Reading } from '@/services/reading/reading';
import { moveAccessibilityFocus, recordActivatedControl } from '@/utils/accessibility-focus';

import { IN_SPANISH } from './sentence-menu';

/** From the sentence's first word to the foot of its last line, so that frames sort as they read. */
function frameOf(page: Page, sentence: Sentence) {
  const [first, ...rest] = sentenceBoxes(page, sentence);
  if (!first) return null;
  const last = rest.at(-1) ?? first;
  return {
    left: first.x,
    top: first.y,
    width: first.width,
    height: last.y + last.height - first.y,
  };
}

type SpokenSentenceProps = {
  page: Page;
  sentence: Sentence;
  actions: ReaderActions;
  translateLabel: string;
  ref?: Ref<View>;
};

function SpokenSentence({ page, sentence, actions, translateLabel, ref }: SpokenSentenceProps) {
  const word = { sentence, token: 0 };
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={sentence.text}
      accessibilityActions={[{ name: 'translate', label: translateLabel }]}
      onAccessibilityAction={(event) => {
        recordActivatedControl(event.currentTarget);
        actions.translate(word);
      }}
      onPress={(event) => {
        recordActivatedControl(event.currentTarget);
        actions.open({ name: 'sentence-menu', word });
      }}
      style={[styles.unseen, frameOf(page, sentence)]}
      {...IN_SPANISH}
    />
  );
}

type SpokenPageProps = { reading: Reading; actions: ReaderActions };

/** The page as a screen reader or a keyboard meets it: sentences, between two page-turn buttons. */
export function SpokenPage({ reading: { session, narrator }, actions }: SpokenPageProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'spoken' });
  const page = useSettledState(session).view?.page;
  const translateLabel = t('translate');
  const opening = useRef<View>(null);

  // Reading goes on from the top of a new page. In a browser, the focus stays on the button.
  useEffect(() => {
    const move = session.lastMove.get();
    const isPageTurn = move !== null && move.by !== 'jump' && move.to.page === page;
    // Moving the focus during narration would make the screen reader speak over it.
    if (!isPageTurn || narrator.active.get() || Platform.OS === 'web') return;
    requestAnimationFrame(() => moveAccessibilityFocus(opening.current));
  }, [session, narrator, page]);

  if (!page) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('previousPage')}
        onPress={() => actions.turn(-1)}
        style={[styles.unseen, styles.turn, styles.previous]}
      />
      {sentencesOn(page)
        .filter(({ tokens }) => tokens.length > 0)
        .map((sentence, index) => (
          <SpokenSentence
            key={index}
            ref={index === 0 ? opening : undefined}
            page={page}
            sentence={sentence}
            actions={actions}
            translateLabel={translateLabel}
          />
        ))}
      <Pressable
        role="button"
        aria-label={t('nextPage')}
        onPress={() => actions.turn(1)}
        style={[styles.unseen, styles.turn, styles.next]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A browser always has these, so there they must let the mouse through to the page.
  unseen: { position: 'absolute', pointerEvents: Platform.OS === 'web' ? 'none' : 'auto' },
  // Phones order what they speak by position, so these take the first and last corners.
  turn: { width: Space.xl, height: Space.xl },
  previous: { left: 0, top: 0 },
  next: { right: 0, bottom: 0 },
});
