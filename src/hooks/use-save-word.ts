import { placeOf, type WordInSentence } from '@glosa/core/book';
import type { WordToSave } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/services/failure';
import { termOf } from '@/services/translations/term';
import { askToConfirm } from '@/stores/confirm-store';
import type { FoundGloss } from '@/types/gloss';

import { useGate } from './use-gate';
import { useAccount } from './use-services';
import { useStoreSelector } from './use-store';

/** A word of a book, with the meaning that it would be saved under. */
export type ChosenWord = Pick<FoundGloss, 'reading' | 'sense'> & {
  bookId: string;
  word: WordInSentence;
};

function toWordToSave({ bookId, word, reading, sense }: ChosenWord): WordToSave {
  const { surface, tokens } = termOf(word);
  return {
    lemma: reading.lemma,
    pos: reading.pos,
    gender: reading.gender,
    band: reading.band,
    surface,
    translation: sense.meaning,
    contextSentence: word.sentence.text,
    contextSpans: tokens.map(({ start, end }) => ({ start, end })),
    libraryItemId: bookId,
    place: placeOf(word.sentence) + (tokens[0]?.start ?? 0),
  };
}

export function useSaveWord(chosen: ChosenWord) {
  const { t } = useTranslation('lookup');
  const { words } = useAccount();
  const gate = useGate();
  const entry = toWordToSave(chosen);
  const saved = useStoreSelector(words.all, (all) => all.get(entry.lemma));

  /** Signing in or buying Premium may come first, and the word is then saved all the same. */
  async function save(): Promise<void> {
    const account = await gate.requireAccount('save-word');
    if ((await account?.words.save(entry)) !== 'limit') return;
    await (await gate.requirePremium('words'))?.words.save(entry);
  }

  async function unsave(): Promise<void> {
    const hasWork = saved && (saved.reviews.length > 0 || saved.note || saved.translationEdited);
    const question = {
      title: t('save.confirmTitle', { lemma: entry.lemma }),
      message: t('save.confirmMessage'),
      confirmLabel: t('save.unsave'),
    };
    if (!hasWork || (await askToConfirm(question))) await words.remove(entry.lemma);
  }

  return {
    saved,
    isSavedFromHere: saved?.libraryItemId === entry.libraryItemId && saved.place === entry.place,
    save: () => void save().catch(showFailure),
    unsave: () => void unsave().catch(showFailure),
  };
}
