import { addTallies, type ReadingTally } from '@glosa/core/vocabulary/evidence';

import type { AccountContext } from '../context';
import type { UserData } from '../user-data/user-data';
import { isWithin, type Span } from './places';
import { lookUpRecords, readingRecords, type AllFacts } from './records';

/** Keeps a fact within its size limit in the longest book. */
const PLACES_PER_RECORD = 150;

/**
 * Writes down what is read and looked up. It only ever rewrites records that it began itself,
 * under random names, so those of two phones add up and nothing must be loaded first.
 */
export function createJournal({ device }: AccountContext, { facts, sync }: UserData) {
  let reading: { name: string; day: string; tally: ReadingTally } | undefined;
  const lookUps = new Map<string, { name: string; places: Set<number> }>();

  return {
    notePage(page: ReadingTally): Promise<void> {
      const at = sync.clock.now();
      const day = new Date(at).toDateString();
      if (reading?.day !== day) reading = { name: device.randomUuid(), day, tally: addTallies([]) };
      reading.tally = addTallies([reading.tally, page]);
      return readingRecords.write(facts, reading.name, { ...reading.tally, at });
    },

    noteLookUp(bookId: string, place: number): Promise<void> {
      let record = lookUps.get(bookId);
      if (!record || record.places.size >= PLACES_PER_RECORD) {
        record = { name: `${bookId}/${device.randomUuid()}`, places: new Set() };
        lookUps.set(bookId, record);
      }
      return lookUpRecords.write(facts, record.name, [...record.places.add(place)]);
    },
  };
}

export function placesLookedUp(all: AllFacts, bookId: string, span: Span): Set<number> {
  const places = lookUpRecords.list(all, `${bookId}/`).flat();
  return new Set(places.filter((place) => isWithin(span, place)));
}
