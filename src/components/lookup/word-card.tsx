import type { WordInSentence } from '@glosa/core/book';
import type { Reading, Sense } from '@glosa/core/translation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { termOf } from '@/services/translations/term';
import type { FoundGloss } from '@/types/gloss';

import { ConjugationSheet } from './conjugation-sheet';
import { FormNote } from './form-note';
import { LinkRow } from './link-row';
import { OtherReadings } from './other-readings';
import { QuotedSentence } from './quoted-sentence';
import { ReadingHeading } from './reading-heading';
import { SaveWord } from './save-word';
import { SenseList } from './sense-list';

type WordCardProps = { bookId: string; word: WordInSentence; gloss: FoundGloss; link: ReactNode };

export function WordCard({ bookId, word, gloss, link }: WordCardProps) {
  const { t } = useTranslation('lookup');
  const [chosen, choose] = useState<{ reading: Reading; sense: Sense }>(gloss);
  const [conjugating, setConjugating] = useState(false);
  const { reading, sense } = chosen;
  const { key, surface } = termOf(word);

  return (
    <>
      <ReadingHeading reading={reading} />
      {key !== reading.lemma && (
        <FormNote surface={surface} gloss={sense.gloss} explanation={reading.explanation} />
      )}
      <SenseList
        key={`${reading.lemma} ${reading.pos} ${reading.form}`}
        senses={reading.senses}
        chosen={sense}
        onChoose={(next) => choose({ reading, sense: next })}
      />
      <QuotedSentence word={word} />
      {link}
      <OtherReadings readings={gloss.answer.readings} shown={reading} onChoose={choose} />
      {reading.pos === 'verb' && !reading.lemma.includes(' ') && (
        <LinkRow label={t('card.conjugation')} onPress={() => setConjugating(true)} />
      )}
      <SaveWord bookId={bookId} word={word} reading={reading} sense={sense} />
      {conjugating && (
        <ConjugationSheet lemma={reading.lemma} met={key} onClose={() => setConjugating(false)} />
      )}
    </>
  );
}
