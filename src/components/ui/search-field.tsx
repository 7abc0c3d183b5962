import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, Space, TextStyles, TOUCH_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { useCardStyle } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './row';

type SearchFieldProps = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[useCardStyle(), styles.field, focused && { borderColor: palette.accent }]}>
      <Icon name="magnify" color="textSecondary" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.text }]}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          label={t('clearSearch')}
          color="textSecondary"
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: Space.md },
  // The field's border shows focus instead of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: TextStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
