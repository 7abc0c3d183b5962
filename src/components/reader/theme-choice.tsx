import { READING_THEMES } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Palettes, Radius, type ThemeName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

type ThemeChoiceProps = { value: ThemeName; onChange(theme: ThemeName): void };

/** Each theme is offered in its own colours. */
export function ThemeChoice({ value, onChange }: ThemeChoiceProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'appearance' });
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label={t('theme')}>
      {READING_THEMES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={[
            styles.swatch,
            { backgroundColor: Palettes[theme].page, borderColor: palette.border },
            theme === value && [styles.chosen, { borderColor: palette.accent }],
          ]}>
          <AppText
            variant={theme === value ? 'smallStrong' : 'small'}
            style={{ color: Palettes[theme].text }}>
            {t(theme)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.card,
    borderWidth: 1,
  },
  chosen: { borderWidth: 2 },
});
