import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { LineWord } from '@/hooks/use-word-line';

import { LinkRow } from './link-row';

const NO_BREAK_SPACE = '\u00a0';

/** One meaning is enough between the lines, where the bubble may give two. */
function shortGloss({ gloss }: LineWord): string {
  return gloss?.kind === 'found' ? gloss.text.replace(/, .*/, '') : NO_BREAK_SPACE;
}

type WordLineProps = { words: LineWord[]; picked?: LineWord; onPick(token: number): void };

/** The sentence with a gloss above each word. Tapping a word picks it for saving. */
export function WordLine({ words, picked, onPick }: WordLineProps) {
  const { t } = useTranslation('lookup');
  const highlight = { backgroundColor: usePalette().highlight };
  const [open, setOpen] = useState(true);

  return (
    <>
      <LinkRow
        label={t('sentence.wordByWord')}
        icon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View role="radiogroup" aria-label={t('sentence.pick')} style={styles.line}>
          {words.map((item) => (
            <Touchable
              key={item.word.token}
              role="radio"
              aria-checked={item === picked}
              onPress={() => onPick(item.word.token)}
              style={[styles.word, item === picked && highlight]}>
              <AppText variant="caption" color={item === picked ? 'text' : 'accent'}>
                {shortGloss(item)}
              </AppText>
              <AppText variant="spanish">{item.surface}</AppText>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Space.xs,
    rowGap: Space.xs,
    marginHorizontal: -Space.xs,
    marginTop: -Space.sm,
  },
  word: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: Space.xs,
    paddingTop: Space.xs,
    borderRadius: Radius.small,
  },
});
