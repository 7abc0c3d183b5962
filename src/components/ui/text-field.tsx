import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, Radius, Space, TextStyles } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; error?: string };

export function TextField({ label, error, ...input }: TextFieldProps) {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textSecondary}
        style={[
          styles.input,
          input.multiline && styles.tall,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: error ? palette.danger : palette.outline,
          },
        ]}
        {...input}
      />
      {error !== undefined && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.xs },
  input: {
    minHeight: 48,
    padding: Space.md,
    borderWidth: 1,
    borderRadius: Radius.card,
    fontSize: TextStyles.body.fontSize,
  },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
