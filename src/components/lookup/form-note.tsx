import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

type FormNoteProps = { surface: string; gloss: string; explanation: string };

/** The word as the book has it: "vino → came", and which form that is. */
export function FormNote({ surface, gloss, explanation }: FormNoteProps) {
  return (
    <View style={[styles.note, { backgroundColor: usePalette().tint }]}>
      <AppText>
        <AppText variant="strong">{surface}</AppText> → {gloss}
      </AppText>
      {explanation !== '' && (
        <AppText variant="small" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: Space.md, paddingVertical: Space.sm, borderRadius: Radius.card },
});
