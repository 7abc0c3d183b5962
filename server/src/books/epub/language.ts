import type { BookSource } from '../source';

/** Common in Spanish, without those as common in its neighbours, such as "de", "la" and "que". */
const MARKERS = new Set(
  'y el los las del al con una su sus lo es yo pero más muy había él'.split(' '),
);
const LEAST_SHARE_IN_SPANISH = 0.09;
const FEWEST_WORDS_TO_JUDGE = 30;
const SAMPLED_BLOCKS = 400;
const SAMPLE_LENGTH = 500;

/** Judges by the text, since books often declare the wrong language. */
export function seemsSpanish({ chapters }: BookSource): boolean {
  const blocks = chapters.flatMap((chapter) => chapter.blocks);
  const step = Math.ceil(blocks.length / SAMPLED_BLOCKS);
  const words = blocks
    .filter((_, index) => index % step === 0)
    .flatMap(
      ({ text }) =>
        text
          .slice(0, SAMPLE_LENGTH)
          .toLowerCase()
          .match(/\p{L}+/gu) ?? [],
    );
  const markers = words.filter((word) => MARKERS.has(word));
  return (
    words.length < FEWEST_WORDS_TO_JUDGE || markers.length >= words.length * LEAST_SHARE_IN_SPANISH
  );
}
