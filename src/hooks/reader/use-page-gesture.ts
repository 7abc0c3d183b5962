import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { showFailure } from '@/services/failure';
import { wordAt, type Point } from '@/services/layout/geometry';
import type { Reading } from '@/services/reading/reading';
import { edgeAt, swipeDirection } from '@/services/reading/touch';

import { useServices } from '../use-services';
import type { ReaderActions } from './use-reader-actions';

const HOLD_MS = 420;
/** In points: how far a finger may stray before its touch is a swipe. */
const STRAY = 12;
const DRAG_SHARE = 0.35;
const ENTRY = { distance: 24, duration: 140 };

/** The one gesture of a page, and the style that lets its text follow a swipe. */
export function usePageGesture({ session, taps, narrator }: Reading, actions: ReaderActions) {
  const { appearance } = useServices();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // After a swipe the new page slides in. Any other turn is instant.
  useEffect(
    () =>
      session.lastMove.subscribe(() => {
        const by = session.lastMove.get()?.by;
        if (typeof by !== 'number' || offset.get() === 0) return;
        offset.set(by * ENTRY.distance);
        offset.set(withTiming(0, { duration: ENTRY.duration }));
      }),
    [session, offset],
  );

  function tap(point: Point) {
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

  function hold(point: Point) {
    const page = session.state.get().view?.page;
    const placed = page && wordAt(page, point);
    if (placed) actions.translate(placed.word);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-STRAY, STRAY])
      .onUpdate(({ translationX }) => offset.set(translationX * DRAG_SHARE))
      .onEnd(({ translationX, velocityX }, completed) => {
        offset.set(withTiming(0, { duration: ENTRY.duration }));
        const direction = completed && swipeDirection(translationX, velocityX);
        if (direction) actions.turn(direction);
      }),
    Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).maxDistance(STRAY).onStart(hold),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(STRAY)
      .onEnd((point, completed) => completed && tap(point))
      .onFinalize(() => void appearance.dismissHint().catch(showFailure)),
  );
  return { gesture, slide };
}
