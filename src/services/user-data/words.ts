import type { Grade } from '@glosa/core/scheduling';
import { fitEncounter, type SavedWord, type WordEdit, type WordToSave } from '@glosa/core/words';

import type { Store } from '@/stores/store';

import type { AccountContext } from '../context';
import type { LocalData } from './local-data';
import { createWordLimit } from './word-limit';

export type Words = {
  /** By lemma. Each change gives a new view of one map, so an old view is no snapshot. */
  all: Store<ReadonlyMap<string, SavedWord>>;
  /** Launch does not wait for the words. They are read on `load`, or on the first access. */
  loaded: Store<boolean>;
  load(): Promise<void>;
  /** Past the free limit: they can be seen and deleted, but not edited or reviewed. */
  readOnly: Store<ReadonlySet<string>>;
  /** The read-only words that only this phone has, until the account has room for them. */
  waiting: Store<ReadonlySet<string>>;
  save(word: WordToSave): Promise<'saved' | 'limit'>;
  edit(lemma: string, edit: WordEdit): Promise<'saved' | 'limit' | 'gone'>;
  remove(lemma: string): Promise<void>;
  /** Resolves to the review's id, or to null when the word is deleted or read-only. */
  grade(lemma: string, grade: Grade): Promise<string | null>;
  undoGrade(lemma: string, reviewId: string): Promise<void>;
};

/** A field that the reader left alone must not overwrite another phone's edit of it. */
function differences(word: SavedWord, { translation, note }: WordEdit): WordEdit {
  return {
    ...(translation !== undefined && translation !== word.translation && { translation }),
    ...(note !== undefined && (note || null) !== word.note && { note: note || null }),
  };
}

export function createWords(context: AccountContext, data: LocalData): Words {
  const { all, loaded, load } = data.words;
  const { readOnly, waiting, isUnlimited, allows } = createWordLimit(context, data);

  const onceLoaded: LocalData['decide'] = async (decide) => {
    await load();
    return data.decide(decide);
  };

  return {
    ...{ all, loaded, load, readOnly, waiting },
    async save({ lemma, ...encounter }) {
      // Only the free limit depends on the other words, so a premium save skips loading them.
      const hasLimit = !isUnlimited();
      if (hasLimit) await load();
      return data.decide(async (record) => {
        if (hasLimit && !allows(lemma)) return 'limit';
        await record({ kind: 'save-word', key: lemma, encounter: fitEncounter(encounter) });
        return 'saved';
      });
    },
    edit: (lemma, fields) =>
      onceLoaded(async (record) => {
        const word = all.get().get(lemma);
        if (!word) return 'gone';
        if (!allows(lemma)) return 'limit';
        const edit = differences(word, fields);
        if (Object.keys(edit).length > 0) await record({ kind: 'edit-word', key: lemma, edit });
        return 'saved';
      }),
    remove: (lemma) =>
      onceLoaded(async (record) => {
        if (all.get().has(lemma)) await record({ kind: 'remove-word', key: lemma });
      }),
    grade: (lemma, grade) =>
      onceLoaded(async (record) => {
        if (!all.get().has(lemma) || !allows(lemma)) return null;
        const reviewId = context.device.randomUuid();
        await record({ kind: 'grade-word', key: lemma, reviewId, grade });
        return reviewId;
      }),
    undoGrade: (lemma, reviewId) =>
      onceLoaded((record) => record({ kind: 'undo-grade', key: lemma, reviewId })),
  };
}
