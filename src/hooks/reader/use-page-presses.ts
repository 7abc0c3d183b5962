import { Gesture } from 'react-native-gesture-handler';

import { showFailure } from '@/services/failure';
import { wordAt, type Point } from '@/services/layout/geometry';
import type { Reading } from '@/services/reading/reading';
import { edgeAt, DRAG_THRESHOLD } from '@/services/reading/touch';

import { useServices } from '../use-services';
import type { ReaderActions } from './use-reader-actions';

const LONG_PRESS_MS = 420;

/** Returns the tap and long-press gestures of the page. */
export function usePagePresses({ session, taps, narrator }: Reading, actions: ReaderActions) {
  const { appearance } = useServices();

  function handleTap(point: Point) {
    const page = session.state.get().view?.page;
    if (!page) return;
    const placed = wordAt(page, point);
    if (placed) {
      narrator.pause();
      return void taps.tap(placed);
    }
    const hasBubble = taps.tapped.get() !== null;
    const edge = edgeAt(page.format, point.x, { marginOnly: hasBubble });
    if (edge) actions.turn(edge);
    else if (hasBubble) taps.clear();
    else if (narrator.speaking.get()) narrator.pause();
    else actions.open({ name: 'progress' });
  }

  function handleLongPress(point: Point) {
    const page = session.state.get().view?.page;
    const placed = page && wordAt(page, point);
    if (placed) actions.translate(placed.word);
  }

  return [
    Gesture.LongPress()
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(handleLongPress),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd((point, isCompleted) => isCompleted && handleTap(point))
      .onFinalize(() => void appearance.dismissHint().catch(showFailure)),
  ];
}
