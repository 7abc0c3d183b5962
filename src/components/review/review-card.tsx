import type { SavedWord } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SpeakButton } from '@/components/lookup/speak-button';
import { Announcement } from '@/components/ui/announcement';
import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { ContextSentence } from '@/components/words/context-sentence';
import { Space } from '@/constants/theme';
import { useBookTitles } from '@/hooks/use-book-titles';
import { usePalette } from '@/hooks/use-palette';
import { formatWordClass } from '@/i18n/word-class';
import { headword } from '@/utils/headword';

const CONTEXT_REACH = 70;
/** Words up to this long fit a small phone in the largest type. */
const SHORT_WORD = 10;
/** A longer translation is set in smaller type, so that it fits without scrolling. */
const MAX_SHORT_TRANSLATION_LENGTH = 32;

function CardBack({ word }: { word: SavedWord }) {
  const { t } = useTranslation('words');
  const source = [formatWordClass(word), useBookTitles().get(word.libraryItemId)];
  const isShort = word.translation.length <= MAX_SHORT_TRANSLATION_LENGTH;
  return (
    <>
      <AppText
        variant="title"
        color="accent"
        centered
        style={isShort ? styles.shortTranslation : styles.longTranslation}>
        {word.translation || t('noTranslation')}
      </AppText>
      {word.note !== null && <AppText centered>{word.note}</AppText>}
      <AppText variant="small" color="textSecondary" centered>
        {source.filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}

type ReviewCardProps = { word: SavedWord; revealed: boolean; onReveal(): void };

export function ReviewCard({ word, revealed, onReveal }: ReviewCardProps) {
  const { t } = useTranslation('review');
  const palette = usePalette();
  const spanish = headword(word);
  return (
    // Screen readers reach what is inside, and reveal with the button below the card.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onReveal}
      style={[useCardStyle(), styles.card]}>
      <Announcement message={revealed ? word.translation : spanish} />
      <View style={styles.front}>
        <AppText
          role="heading"
          variant="spanishWord"
          accessibilityLanguage="es"
          centered
          maxFontSizeMultiplier={1.3}
          style={word.lemma.length <= SHORT_WORD ? styles.shortWord : styles.longWord}>
          {spanish}
        </AppText>
        <SpeakButton text={spanish} />
        <ContextSentence
          word={word}
          reach={CONTEXT_REACH}
          blanked={!revealed}
          centered
          style={styles.sentence}
        />
      </View>
      <View style={[styles.back, { borderColor: palette.border }]}>
        {revealed ? (
          <CardBack word={word} />
        ) : (
          <AppText color="textSecondary" centered>
            {t('prompt')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: Space.lg, padding: 20, outlineWidth: 0 },
  front: { alignItems: 'center', gap: Space.sm },
  shortWord: { fontSize: 40, lineHeight: 52 },
  longWord: { fontSize: 26, lineHeight: 36 },
  sentence: { fontSize: 19, lineHeight: 28 },
  // Room for a usual answer, so that revealing it moves nothing.
  back: { minHeight: 112, gap: Space.md, paddingTop: Space.lg, borderTopWidth: 1 },
  shortTranslation: { fontSize: 26, lineHeight: 34 },
  longTranslation: { fontSize: 19, lineHeight: 26 },
});
