import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useAppearance } from '@/hooks/reader/use-appearance';
import { usePageGesture } from '@/hooks/reader/use-page-gesture';
import { usePageLift } from '@/hooks/reader/use-page-lift';
import type { Panel, ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useStoreSelector } from '@/hooks/use-store';
import type { Reading } from '@/services/reading/reading';

import { Marks } from './marks';
import { PageLines } from './page-lines';
import { Underlines } from './underlines';

type PageContentProps = { reading: Reading; panel: Panel | null };

function PageContent({ reading, panel }: PageContentProps) {
  const page = useStoreSelector(reading.session.state, ({ view }) => view?.page);
  const { underlineSavedWords } = useAppearance().settings;
  if (!page) return null;
  return (
    <>
      <Marks page={page} reading={reading} panel={panel} />
      {underlineSavedWords && <Underlines page={page} />}
      <PageLines page={page} />
    </>
  );
}

type PageSurfaceProps = PageContentProps & { actions: ReaderActions };

export function PageSurface({ reading, panel, actions }: PageSurfaceProps) {
  const { gesture, slide } = usePageGesture(reading, actions);
  const lift = usePageLift(reading.session, panel);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="page" collapsable={false} style={styles.surface}>
        <Animated.View style={[StyleSheet.absoluteFill, slide]}>
          <Animated.View style={[StyleSheet.absoluteFill, lift]}>
            <PageContent reading={reading} panel={panel} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
