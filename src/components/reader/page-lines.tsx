import { StyleSheet, Text, View } from 'react-native';

import { Typefaces } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { textsOf } from '@/services/layout/geometry';
import type { Page } from '@/services/layout/page';

/** Spare room, so that no platform wraps a line or cuts a letter that leans out of it. */
const SPARE = { left: 8, widthShare: 1.25 };

export function PageLines({ page }: { page: Page }) {
  const palette = usePalette();
  const width = page.format.width * SPARE.widthShare;
  const texts = page.lines.flatMap((line) => textsOf(line).map((text) => ({ ...text, line })));
  return (
    <View aria-hidden style={styles.lines}>
      {texts.map(({ x, y, text, line }, index) => (
        <Text
          key={index}
          testID="page-line"
          allowFontScaling={false}
          textBreakStrategy="simple"
          style={[
            styles.line,
            {
              left: x - SPARE.left,
              top: y,
              width,
              fontFamily: Typefaces[line.setting.face],
              fontSize: line.setting.fontSize,
              color: line.block.kind === 'note' ? palette.textSecondary : palette.text,
            },
          ]}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    paddingLeft: SPARE.left,
    includeFontPadding: false,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});
