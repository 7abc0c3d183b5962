import { EpubFault } from './fault';

const MB = 1024 * 1024;

export const LIMITS = {
  entries: 10_000,
  unpackedBytes: 500 * MB,
  /** All the documents of the spine together. Don Quijote has 2.3 MB and 13,000 tags. */
  textBytes: 32 * MB,
  textTags: 1_000_000,
  /** Each file that describes the book: its package, contents or encryption manifest. */
  indexBytes: 4 * MB,
  indexElements: 100_000,
  coverBytes: 8 * MB,
};

export function checkLimit(name: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[name]) throw new EpubFault('too-complex');
}
