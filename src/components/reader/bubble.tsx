import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Radius, Space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export const BUBBLE_TAIL = 6;

type BubbleProps = {
  text: string;
  /** For a remark, such as "Name", which must not be mistaken for a translation. */
  muted?: boolean;
};

const fillOf = (muted?: boolean): ColorName => (muted ? 'textSecondary' : 'accent');

export function BubbleBody({ text, muted }: BubbleProps) {
  const palette = usePalette();
  return (
    <View style={[styles.body, { backgroundColor: palette[fillOf(muted)] }]}>
      <AppText
        variant={muted ? 'small' : 'strong'}
        color="onAccent"
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        centered
        style={styles.text}>
        {text}
      </AppText>
      {!muted && <View style={[styles.chevron, { borderColor: palette.onAccent }]} />}
    </View>
  );
}

type BubbleTailProps = Pick<BubbleProps, 'muted'> & { style?: StyleProp<ViewStyle> };

export function BubbleTail({ muted, style }: BubbleTailProps) {
  return <View style={[styles.tail, { borderTopColor: usePalette()[fillOf(muted)] }, style]} />;
}

/** A gloss that points down at whatever is centred under it. */
export function Bubble(props: BubbleProps) {
  return (
    <View style={styles.bubble}>
      <BubbleBody {...props} />
      <BubbleTail muted={props.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: 10,
    paddingVertical: Space.xs,
    borderRadius: Radius.card,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.25)',
  },
  chevron: {
    width: 6,
    height: 6,
    marginLeft: Space.xs,
    borderTopWidth: 2,
    borderRightWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
  text: { flexShrink: 1 },
  tail: {
    width: 0,
    borderTopWidth: BUBBLE_TAIL,
    borderLeftWidth: BUBBLE_TAIL,
    borderRightWidth: BUBBLE_TAIL,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
