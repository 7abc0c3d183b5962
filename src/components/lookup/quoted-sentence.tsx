import type { WordInSentence } from '@glosa/core/book';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Space, Typefaces } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { termOf } from '@/services/translations/term';
import { excerpt } from '@/utils/excerpt';

const CHARS_EACH_SIDE = 80;

export function QuotedSentence({ word }: { word: WordInSentence }) {
  const parts = excerpt(word.sentence.text, termOf(word).tokens, CHARS_EACH_SIDE);
  return (
    <View style={[styles.quote, { borderColor: usePalette().underline }]}>
      <AppText variant="spanish" accessibilityLanguage="es">
        {parts.map(({ text, marked }, index) => (
          <Text key={index} style={marked && styles.word}>
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: Space.md },
  word: { fontFamily: Typefaces.serifBold },
});
