import type { ReaderSettings } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Palettes, Space, Typefaces, type ThemeName } from '@/constants/theme';
import { SIDE_MARGINS } from '@/services/layout/page-format';

type AppearanceSampleProps = { settings: ReaderSettings; theme: ThemeName };

export function AppearanceSample({ settings, theme }: AppearanceSampleProps) {
  const { t } = useTranslation('reader');
  const { fontFamily, fontSize, lineSpacing, margin } = settings;
  const { page, text } = Palettes[theme];
  return (
    <Card
      aria-hidden
      style={[styles.sample, { backgroundColor: page, paddingHorizontal: SIDE_MARGINS[margin] }]}>
      <AppText
        numberOfLines={2}
        style={{
          color: text,
          fontFamily: Typefaces[fontFamily],
          fontSize,
          lineHeight: fontSize * lineSpacing,
        }}>
        {t('appearance.sample')}
      </AppText>
    </Card>
  );
}

// Tall enough for the largest text, so that the controls below stay under the thumb.
const styles = StyleSheet.create({
  sample: { minHeight: 140, justifyContent: 'center', paddingVertical: Space.xs },
});
