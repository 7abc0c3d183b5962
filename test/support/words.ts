import { randomUUID } from 'node:crypto';

import { wordRules } from '@glosa/core/sync/word-rules';
import { HOUR_MS } from '@glosa/core/time';
import { takeTurn } from '@glosa/server/sync/entries';

/** What `words.save` takes. */
export function testWord(lemma, fields = {}) {
  const { surface = lemma, contextSentence = `Dijo ${surface} ayer.` } = fields;
  const start = contextSentence.indexOf(surface);
  return {
    lemma,
    pos: 'noun',
    gender: null,
    surface,
    translation: `meaning of ${lemma}`,
    contextSentence,
    contextSpans: start < 0 ? [] : [{ start, end: start + surface.length }],
    libraryItemId: null,
    place: null,
    ...fields,
  };
}

function entryOf({ lemma: key, grades = [], ...encounter }, time) {
  const updatedAt = new Date(time).toISOString();
  const reviews = grades.map((grade, index) => ({
    ...{ kind: 'grade-word', key, grade, reviewId: randomUUID() },
    updatedAt: new Date(time + index).toISOString(),
  }));
  const changes = [{ kind: 'save-word', key, encounter, updatedAt }, ...reviews];
  return changes.reduce(wordRules.apply, undefined);
}

/**
 * Puts words on the server as if saved an hour ago, in order, whatever the user's limit. `words`
 * is a count (palabra0, palabra1, …) or a list of test words, each with any `grades` it was given.
 */
export async function seedWords({ db, clock }, { id: userId }, words) {
  const list = Array.isArray(words)
    ? words
    : Array.from({ length: words }, (_, index) => testWord(`palabra${index}`));
  const firstSave = clock.now() - HOUR_MS;
  await db.sequelize.transaction(async (transaction) => {
    const { revision } = await takeTurn(db, userId, transaction);
    const rows = list.map((word, index) => ({
      userId,
      collection: wordRules.name,
      key: word.lemma,
      revision: revision + index,
      entry: entryOf(word, firstSave + index),
      countedSince: new Date(firstSave + index),
    }));
    await db.ReaderEntry.bulkCreate(rows, { transaction, returning: false });
    await db.ReaderRevision.increment(
      { revision: list.length },
      { where: { userId }, transaction },
    );
  });
}
