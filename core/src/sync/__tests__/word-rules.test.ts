import fc from 'fast-check';
import { expect, test } from 'vitest';

import { GRADES } from '../../scheduling';
import { wordRules } from '../word-rules';

const save = (translation = 'pot', contextSentence = 'La olla hierve.') => ({
  kind: 'save-word',
  encounter: { translation, contextSentence },
});
const edit = (fields) => ({ kind: 'edit-word', edit: fields });
const grade = (given) => ({ kind: 'grade-word', grade: given });
const undo = (index) => ({ kind: 'undo-grade', reviewId: `review-${index}` });
const remove = { kind: 'remove-word' };

/** Dates the changes in the order given. */
const history = (...changes) =>
  changes.map((change, index) => ({
    key: 'olla',
    reviewId: `review-${index}`,
    updatedAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    ...change,
  }));
const merged = (changes) => changes.reduce(wordRules.apply, undefined);
const wordAfter = (...changes) => wordRules.show(merged(history(...changes)));

test('saving again changes the context and translation, and keeps the schedule', () => {
  expect(wordAfter(save(), grade('good'), save('stew', 'Comió olla.'))).toMatchObject({
    translation: 'stew',
    contextSentence: 'Comió olla.',
    intervalDays: 1,
    createdAt: '2027-01-01T00:00:00.000Z',
  });
});

test("saving again keeps the reader's own translation", () => {
  expect(wordAfter(save(), edit({ translation: 'pan' }), save('stew'))).toMatchObject({
    translation: 'pan',
    translationEdited: true,
  });
});

test('a note undoes neither a grade nor a translation', () => {
  const word = wordAfter(
    save(),
    edit({ translation: 'pan' }),
    grade('easy'),
    edit({ note: 'clay' }),
  );
  expect(word).toMatchObject({ translation: 'pan', note: 'clay', intervalDays: 3 });
});

test('an undone grade leaves the schedule as it was', () => {
  expect(wordAfter(save(), grade('good'), grade('again'), undo(2))).toEqual(
    wordAfter(save(), grade('good')),
  );
});

test('edits and grades do not revive a deleted word, and a later save makes a new one', () => {
  const old = [save(), edit({ translation: 'pan' }), remove, grade('good'), edit({ note: 'clay' })];
  expect(wordAfter(...old)).toBeUndefined();
  expect(wordAfter(...old, save())).toMatchObject({
    translation: 'pot',
    note: null,
    reviews: [],
    createdAt: '2027-01-01T05:00:00.000Z',
  });
});

test("a deletion keeps none of the reader's text", () => {
  const tombstone = merged(history(save(), edit({ note: 'clay' }), remove));
  expect(JSON.stringify(tombstone)).not.toMatch(/hierve|pot|clay/);
});

test('changes give the same word in any order, repeated, or rebuilt from its entry', () => {
  const change = fc.oneof(
    fc.string().map(save),
    fc.record({ translation: fc.string(), note: fc.string() }, { requiredKeys: [] }).map(edit),
    fc.constantFrom(...GRADES).map(grade),
    fc.nat(9).map(undo),
    fc.constant(remove),
  );
  const orders = fc.array(change, { minLength: 1, maxLength: 12 }).chain((undated) => {
    const changes = history(...undated);
    const twice = [...changes, ...changes];
    return fc.tuple(fc.constant(changes), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(orders, ([inOrder, shuffled]) => {
      expect(merged(shuffled)).toEqual(merged(inOrder));
      const rebuilt = merged(wordRules.changesOf(merged(inOrder)));
      expect(rebuilt && wordRules.show(rebuilt)).toEqual(wordRules.show(merged(inOrder)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
