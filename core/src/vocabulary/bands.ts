import { BAND_COUNT, BAND_LIMITS } from '../frequency';

/** A number for each frequency band, commonest first. */
export type ByBand = readonly number[];

/** The last band has no end, so it is taken to stop here. */
const LAST_RANK = 40_000;

export function byBand(valueOf: (band: number) => number): number[] {
  return Array.from({ length: BAND_COUNT }, (_, band) => valueOf(band));
}

export function inBand(values: ByBand, band: number): number {
  return values[band] ?? 0;
}

export function sumOf<Item>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
): number {
  return items.reduce((total, item, index) => total + valueOf(item, index), 0);
}

export function countByBand(words: readonly { band: number | null }[]): number[] {
  return byBand((band) => sumOf(words, (word) => Number(word.band === band)));
}

const firstRank = (band: number) => (BAND_LIMITS[band - 1] ?? 0) + 1;
const lastRank = (band: number) => BAND_LIMITS[band] ?? LAST_RANK;

export const BAND_SIZES: ByBand = byBand((band) => lastRank(band) - firstRank(band) + 1);

/** The rank of a band's typical running word, since frequency falls about as one over rank. */
export const TYPICAL_RANKS: ByBand = byBand((band) => Math.sqrt(firstRank(band) * lastRank(band)));
