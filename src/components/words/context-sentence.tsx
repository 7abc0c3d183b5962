import type { Encounter } from '@glosa/core/words';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Typefaces } from '@/constants/theme';
import { excerpt } from '@/utils/excerpt';

const BLANK = '______';

type ContextSentenceProps = ComponentProps<typeof AppText> & {
  word: Pick<Encounter, 'contextSentence' | 'contextSpans'>;
  /** How many characters to show on each side of the word. */
  reach?: number;
  blanked?: boolean;
};

/** The sentence that a word was saved from, with the word in bold or blanked out. */
export function ContextSentence({
  word,
  reach = Infinity,
  blanked,
  ...text
}: ContextSentenceProps) {
  const { t } = useTranslation('review');
  const pieces = excerpt(word.contextSentence, word.contextSpans, reach);
  // A phone's screen reader would spell the underscores out. A browser allows no label on text.
  const spoken =
    blanked && Platform.OS !== 'web'
      ? pieces.map((piece) => (piece.marked ? t('blank') : piece.text)).join('')
      : undefined;
  return (
    <AppText variant="spanish" accessibilityLanguage="es" aria-label={spoken} {...text}>
      {pieces.map((piece, index) => {
        if (!piece.marked) return piece.text;
        if (blanked) return BLANK;
        return (
          <Text key={index} style={styles.word}>
            {piece.text}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ word: { fontFamily: Typefaces.serifBold } });
