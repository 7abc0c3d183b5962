import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getLiftDistance, sentenceBoxes } from '@/services/layout/geometry';
import type { ReadingSession } from '@/services/reading/session';

import { useStoreSelector } from '../use-store';
import type { Panel } from './use-reader-actions';

const LIFT_ANIMATION = { duration: 200 };

/** Returns the style that moves the page up, so that a sentence stays visible above its sheet. */
export function usePageLift(session: ReadingSession, panel: Panel | null) {
  const distance = useStoreSelector(session.state, ({ view }) =>
    view && panel?.name === 'translation'
      ? getLiftDistance(view.page, sentenceBoxes(view.page, panel.word.sentence))
      : 0,
  );
  return useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-distance, LIFT_ANIMATION) }],
  }));
}
