import { StyleSheet } from 'react-native';

import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { useCardStyle } from './card';
import { Row } from './row';
import { Touchable } from './touchable';

type ChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Share the row equally, instead of each taking the width of its label. */
  stretch?: boolean;
};

/** A row of chips, of which one is chosen. */
export function Choice<Value>({ label, options, value, onChange, stretch }: ChoiceProps<Value>) {
  const palette = usePalette();
  const card = useCardStyle();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              card,
              styles.chip,
              stretch && styles.stretched,
              chosen && { borderColor: palette.accent, backgroundColor: palette.tint },
            ]}>
            <AppText variant={chosen ? 'smallStrong' : 'small'} color={chosen ? 'accent' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: Space.md },
  stretched: { flexGrow: 1, minWidth: '28%' },
});
