import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useAppearance } from '@/hooks/reader/use-appearance';
import { usePageLift } from '@/hooks/reader/use-page-lift';
import { usePagePresses } from '@/hooks/reader/use-page-presses';
import { usePageSwipe } from '@/hooks/reader/use-page-swipe';
import type { Panel, ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useStore } from '@/hooks/use-store';
import type { IndexedPage } from '@/services/reading/page-window';
import type { Reading } from '@/services/reading/reading';

import { Marks } from './marks';
import { PageLines } from './page-lines';
import { Underlines } from './underlines';

type PageSlotsProps = { reading: Reading; panel: Panel | null; scrollIndex: SharedValue<number> };

function PageSlot({ page, index, reading, panel, scrollIndex }: PageSlotsProps & IndexedPage) {
  const { underlineSavedWords } = useAppearance().settings;
  const pageWidth = page.format.width;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollIndex.get()) * pageWidth }],
  }));
  return (
    <Animated.View testID="page-slot" style={[styles.slot, offsetStyle]}>
      <Marks page={page} reading={reading} panel={panel} />
      {underlineSavedWords && <Underlines page={page} />}
      <PageLines page={page} />
    </Animated.View>
  );
}

function PageSlots(props: PageSlotsProps) {
  const slots = useStore(props.reading.pageWindow.slots);
  return slots.map((slot, slotIndex) => slot && <PageSlot key={slotIndex} {...slot} {...props} />);
}

type PageSurfaceProps = { reading: Reading; panel: Panel | null; actions: ReaderActions };

export function PageSurface({ reading, panel, actions }: PageSurfaceProps) {
  const { swipeGesture, scrollIndex } = usePageSwipe(reading, actions);
  const pressGestures = usePagePresses(reading, actions);
  const liftStyle = usePageLift(reading.session, panel);
  return (
    <GestureDetector gesture={Gesture.Race(swipeGesture, ...pressGestures)}>
      <View testID="page" collapsable={false} style={styles.surface}>
        <Animated.View style={[StyleSheet.absoluteFill, liftStyle]}>
          <PageSlots reading={reading} panel={panel} scrollIndex={scrollIndex} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  slot: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
