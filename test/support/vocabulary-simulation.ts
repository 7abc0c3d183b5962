import { CHECK_ROUNDS, nextRound, tallyCheck } from '@glosa/core/vocabulary/check';
import { ENOUGH_READING, estimateVocabulary } from '@glosa/core/vocabulary/estimate';
import { tallyPage } from '@glosa/core/vocabulary/evidence';
import { getCoverage } from '@glosa/core/vocabulary/fit';
import { readWorks } from '@glosa/server/catalog/works';
import { loadSpanish } from '@glosa/server/spanish/load';

import { sharedPath } from '../../dev/server/local-defaults';
import { contentContext } from './books';
import { readLanguage, seededRandom, simulateReader } from './simulated-readers';

const PAGE_WORDS = 125;
const SITTING_PAGES = 12;
const LONG_READING = 10_000;

/** The running words of each book that can be had here. */
async function readTexts(context, spanish, ids) {
  const works = (await readWorks()).filter(({ entry }) => ids.includes(entry.id));
  const sources = await Promise.all(works.map((work) => work.readSource(context)));
  return sources.filter(Boolean).map(({ chapters }) => {
    const words = chapters
      .flatMap(({ blocks }) => blocks.flatMap(({ text }) => spanish.analyze(text)))
      .flatMap(({ tokens }) => tokens.filter(({ band }) => band !== null));
    const [bandCounts, lemmaCounts] = [[], new Map()];
    for (const { band, lemma } of words) {
      bandCounts[band] = (bandCounts[band] ?? 0) + 1;
      lemmaCounts.set(lemma, (lemmaCounts.get(lemma) ?? 0) + 1);
    }
    return { words, bandCounts, lemmaCounts: [...lemmaCounts] };
  });
}

export function takeCheck(claims, random) {
  const answers = [];
  for (let round = 0; round < CHECK_ROUNDS; round += 1) {
    answers.push(
      ...nextRound(answers, random).map((word) => ({ ...word, claimed: claims(word.text) })),
    );
  }
  return answers;
}

function read(reader, words, random) {
  const start = Math.floor(random() * words.length);
  const lookedUp = new Set();
  return Array.from({ length: LONG_READING / PAGE_WORDS }, (_, page) => {
    if (page % SITTING_PAGES === 0) lookedUp.clear();
    const onPage = Array.from({ length: PAGE_WORDS }, (_, index) => {
      const { lemma, band } = words[(start + page * PAGE_WORDS + index) % words.length];
      const tapped = !lookedUp.has(lemma) && reader.taps(lemma);
      if (tapped) lookedUp.add(lemma);
      return { lemma, band, tapped };
    });
    return { ...tallyPage(onPage, lookedUp), at: page + 1 };
  });
}

function summarize(errors) {
  const sizes = errors.map(Math.abs).sort((a, b) => a - b);
  const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  return {
    within3: 100 * mean(sizes.map((size) => Number(size <= 3))),
    meanError: mean(sizes),
    bias: mean(errors),
    worst: sizes.at(-1),
  };
}

/** Compares estimated with true coverage, in points, for each reader and book. */
export async function simulateEstimates({ readers, books, seed }) {
  const context = contentContext({ CONTENT_MIRROR: sharedPath('content') });
  const spanish = await loadSpanish(context);
  const [texts, traitsOf] = await Promise.all([
    readTexts(context, spanish, books),
    readLanguage(spanish),
  ]);
  const allWords = texts.flatMap(({ words }) => words);
  const random = seededRandom(seed);

  const trials = Array.from({ length: readers }, () => {
    const reader = simulateReader(traitsOf, random);
    const checks = [{ ...tallyCheck(takeCheck(reader.claims, random)), at: 0 }];
    const readings = read(reader, allWords, random);
    const estimates = Object.entries({
      check: { checks, readings: [] },
      reading: { checks: [], readings: readings.slice(0, ENOUGH_READING.words / PAGE_WORDS) },
      both: { checks, readings },
    }).map(([evidence, history]) => ({
      evidence,
      ...estimateVocabulary({ ...history, knownWords: [] }),
    }));
    return texts.flatMap((text) => {
      const knownWords = text.lemmaCounts.reduce(
        (sum, [lemma, count]) => sum + count * reader.knows(lemma),
        0,
      );
      const truth = (100 * knownWords) / text.words.length;
      return estimates
        .filter(({ grounded }) => grounded)
        .map(({ evidence, known }) => ({
          evidence,
          truth,
          error: getCoverage(known, text) - truth,
        }));
    });
  }).flat();

  return (evidence, lowestTruth = 0) =>
    summarize(
      trials
        .filter((trial) => trial.evidence === evidence && trial.truth >= lowestTruth)
        .map(({ error }) => error),
    );
}
