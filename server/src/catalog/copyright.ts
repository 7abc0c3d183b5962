import type { Clock } from '@glosa/core/time';
import { iso31661 } from 'iso-3166/1.js';

import type { FreeFrom } from '../db/models/books';

const ALL_COUNTRIES = iso31661.map((country) => country.alpha2).sort();

/** Shorter terms count as this one too, since many countries are moving up to it. */
const USUAL_TERM = 70;

const US_TERM = 95;
const UNDER_US_LAW = ['US', 'AS', 'GU', 'MP', 'PR', 'UM', 'VI'];

/** Years of protection after the author's death, where they can exceed the usual term. */
function longerTerms(died: number): Record<string, number> {
  return {
    CO: 80,
    // Deaths before 7 December 1987 keep the older term. All of that year counts, to be safe.
    ES: died <= 1987 ? 80 : USUAL_TERM,
    GQ: 80,
    GT: 75,
    HN: 75,
    // Jamaica and Mexico lengthened their terms without reviving those that had run out.
    JM: died >= 1962 ? 95 : USUAL_TERM,
    MX: died >= 1952 ? 100 : USUAL_TERM,
    VC: 75,
    WS: 75,
  };
}

export const ALWAYS_FREE: FreeFrom = { countries: {}, elsewhere: 0 };

/** Every term runs to the end of its last calendar year. */
export function freeFromOf({ died, published }: { died: number; published: number }): FreeFrom {
  return {
    countries: Object.fromEntries([
      ...Object.entries(longerTerms(died)).map(([country, term]) => [country, died + term + 1]),
      ...UNDER_US_LAW.map((country) => [country, published + US_TERM + 1]),
    ]),
    elsewhere: died + USUAL_TERM + 1,
  };
}

/** When the country is unknown, a book must be free in all of them. */
export function isFreeIn(freeFrom: FreeFrom, country: string | null, year: number): boolean {
  const { countries, elsewhere } = freeFrom;
  if (country !== null && ALL_COUNTRIES.includes(country)) {
    return year >= (countries[country] ?? elsewhere);
  }
  return year >= Math.max(elsewhere, ...Object.values(countries));
}

export function countriesWhereFree({ countries, elsewhere }: FreeFrom, year: number): string[] {
  return ALL_COUNTRIES.filter((country) => year >= (countries[country] ?? elsewhere));
}

export function yearOf(clock: Clock): number {
  return new Date(clock.now()).getUTCFullYear();
}
