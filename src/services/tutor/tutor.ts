import { estimateVocabulary, type History, type Vocabulary } from '@glosa/core/vocabulary/estimate';
import type { CheckTally } from '@glosa/core/vocabulary/evidence';
import type { SavedWord } from '@glosa/core/words';

import type { Store } from '@/stores/store';

import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';
import { createJournal } from './journal';
import { checkRecords, knownRecords, readingRecords, type AllFacts } from './records';

/** A saved word counts as known once it has been recalled this many times in a row. */
const RECALLS_TO_KNOW = 2;

type SavedWords = ReadonlyMap<string, SavedWord>;

function historyOf(facts: AllFacts, words: SavedWords): History {
  const recalled = Array.from(words.values()).flatMap(({ lemma, band, repetitions, reviews }) => {
    const proof = reviews[reviews.length - repetitions + RECALLS_TO_KNOW - 1];
    if (!proof || band === undefined || knownRecords.has(facts, lemma)) return [];
    return { band, at: Date.parse(proof.reviewedAt) };
  });
  return {
    checks: checkRecords.list(facts),
    readings: readingRecords.list(facts),
    knownWords: [...knownRecords.list(facts), ...recalled],
  };
}

/** Worked out when it is looked at, so never while pages turn. Null until the facts have loaded. */
function vocabularyStore({ facts, words }: UserData): Store<Vocabulary | null> {
  let last: { all: AllFacts; saved: SavedWords; vocabulary: Vocabulary } | undefined;
  return {
    get() {
      if (!facts.loaded.get()) return null;
      const [all, saved] = [facts.all.get(), words.all.get()];
      if (last?.all !== all || last.saved !== saved) {
        last = { all, saved, vocabulary: estimateVocabulary(historyOf(all, saved)) };
      }
      return last.vocabulary;
    },
    subscribe(listener) {
      const stops = [facts.loaded, facts.all, words.all].map((store) => store.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function createTutor(context: AccountContext, userData: UserData) {
  const { facts, sync } = userData;
  const dated = <Value>(value: Value) => ({ ...value, at: sync.clock.now() });
  return {
    ...createJournal(context, userData),
    vocabulary: vocabularyStore(userData),
    saveCheck: (check: CheckTally) =>
      checkRecords.write(facts, context.device.randomUuid(), dated(check)),
    markKnown: (lemma: string, band: number) => knownRecords.write(facts, lemma, dated({ band })),
    unmarkKnown: (lemma: string) => knownRecords.write(facts, lemma, null),
  };
}
