import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Reading } from '@/services/reading/reading';
import { swipeDirection, DRAG_THRESHOLD } from '@/services/reading/touch';

import { useStoreSelector } from '../use-store';
import type { ReaderActions } from './use-reader-actions';

/** The fraction of a drag that moves the pages when there is no page in its direction. */
const OVERSCROLL_FACTOR = 0.35;
const SNAP_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * Returns the gesture that drags the pages on the UI thread, and `scrollIndex`: the index of the
 * page on screen, which is fractional during a swipe.
 */
export function usePageSwipe({ session, pageWindow, taps }: Reading, actions: ReaderActions) {
  const { slots, currentIndex } = pageWindow;
  const pageWidth = useStoreSelector(session.state, ({ view }) => view?.page.format.width ?? 1);
  const scrollIndex = useSharedValue(currentIndex.get());
  const loadedIndexes = useSharedValue<number[]>([]);

  useEffect(() => {
    const updateIndexes = () => loadedIndexes.set(slots.get().flatMap((slot) => slot?.index ?? []));
    updateIndexes();
    return slots.subscribe(updateIndexes);
  }, [slots, loadedIndexes]);

  // A swipe ends with an animation. Any other turn is instant.
  useEffect(
    () =>
      currentIndex.subscribe(() => {
        const index = currentIndex.get();
        const isAtRest = Number.isInteger(scrollIndex.get());
        scrollIndex.set(isAtRest ? index : withTiming(index, SNAP_ANIMATION));
      }),
    [currentIndex, scrollIndex],
  );

  /** Snaps back first, because the turn may be slow or refused. A turn redirects the animation. */
  function finishSwipe(distance: number, velocity: number, isCompleted: boolean) {
    scrollIndex.set(withTiming(currentIndex.get(), SNAP_ANIMATION));
    const direction = isCompleted && swipeDirection(distance, velocity);
    if (direction) actions.turn(direction);
  }

  const closeBubble = taps.clear;
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      cancelAnimation(scrollIndex);
      scheduleOnRN(closeBubble);
    })
    .onChange(({ changeX }) => {
      const index = scrollIndex.get();
      const visibleIndexes = [Math.floor(index), Math.ceil(index)];
      const isOverscrolled = visibleIndexes.some((each) => !loadedIndexes.get().includes(each));
      scrollIndex.set(index - (changeX / pageWidth) * (isOverscrolled ? OVERSCROLL_FACTOR : 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      scheduleOnRN(finishSwipe, translationX, velocityX, isCompleted);
    });
  return { swipeGesture, scrollIndex };
}
