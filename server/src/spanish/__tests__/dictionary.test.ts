import { describe, expect, it } from 'vitest';

import { sharedPath } from '../../../../dev/server/local-defaults';
import { offlineContent, tap } from '../../../../test/support/spanish';
import { readStories } from '../../catalog/stories';
import { readWorks } from '../../catalog/works';
import { bubbleText } from '../bubble-text';
import { parseEntry } from '../dictionary/entry-format';
import { readLearnerDictionary } from '../dictionary/learner-dictionary';
import { condense } from '../dictionary/wiktionary-senses';
import { countWords, MAX_BUBBLE_WORDS } from '../english/bubble';
import { loadSpanish } from '../load';

const own = await loadSpanish(offlineContent());
const mirror = sharedPath('content');

/** Analyses every `stride`th block of the works. */
async function analyzeWorks(spanish, works, context, stride = 1) {
  const sources = await Promise.all(works.map((work) => work.readSource(context)));
  return sources
    .flatMap(({ chapters }) => chapters.flatMap(({ blocks }) => blocks))
    .filter((_, index) => index % stride === 0)
    .flatMap(({ text }) => spanish.analyze(text));
}

/** Taps each word both as part of its expression and alone, as the Word card does. */
function wordsWithoutBubble(spanish, sentences, needsOne) {
  return sentences.flatMap((sentence) =>
    sentence.tokens
      .filter((token, index) => {
        const isInExpression = sentence.expressions.some(({ tokens }) => tokens.includes(index));
        const views = isInExpression ? [sentence, { ...sentence, expressions: [] }] : [sentence];
        const bubbles = views.map((view) => bubbleText(spanish, view, index));
        return (
          needsOne(token) && bubbles.some((text) => !text || countWords(text) > MAX_BUBBLE_WORDS)
        );
      })
      .map(({ surface }) => surface),
  );
}

describe("the learner's dictionary", async () => {
  const { words, expressions } = await readLearnerDictionary();
  const entries = [...words, ...expressions];

  it('has 10,000 lemmas and 1,500 expressions, each once for its class', () => {
    expect(new Set(words.map(({ lemma }) => lemma)).size).toBeGreaterThan(10_000);
    expect(expressions.length).toBeGreaterThan(1500);
    expect(new Set(entries.map(({ lemma, pos }) => `${lemma} ${pos}`)).size).toBe(entries.length);
  });

  it('has only senses that fit a bubble', () => {
    const english = entries.flatMap(({ senses }) => senses.map((sense) => sense.english));
    expect(english.filter((text) => countWords(text) > MAX_BUBBLE_WORDS)).toEqual([]);
  });

  it('never gives two meanings of an entry the same id', () => {
    const hasClash = ({ senses }) =>
      senses.some((a) => senses.some((b) => a.id === b.id && a.english !== b.english));
    expect(entries.filter(hasClash).map(({ lemma }) => lemma)).toEqual([]);
  });

  it.each([
    ['x', '1 house', 'unknown class'],
    ['f', 'house', 'malformed sense'],
    ['f', '1 [often] house', 'unknown cue'],
    ['f', '1 [~@homes] house', 'no group'],
  ])('refuses the entry "casa %s %s"', (wordClass, senses, message) => {
    expect(() => parseEntry(['casa', wordClass, senses], new Map())).toThrow(message);
  });

  it('alone glosses every word of the starter stories, and finds them modern', async () => {
    const sentences = await analyzeWorks(own, await readStories(), offlineContent());
    expect(own.hasReference).toBe(false);
    expect(sentences.length).toBeGreaterThan(500);
    expect(wordsWithoutBubble(own, sentences, ({ pos }) => pos !== 'name')).toEqual([]);
    expect(
      sentences.map(({ text }) => text).filter((text) => own.modernize(text) !== text),
    ).toEqual([]);
  });

  it('alone puts commoner words in lower bands', () => {
    const [common, middling, rare] = ['casa', 'espejo', 'alféizar'].map(
      (word) => own.readings(word)[0].band,
    );
    expect(common).toBeLessThan(middling);
    expect(middling).toBeLessThan(rare);
  });
});

describe('a Wiktionary definition', () => {
  it.each([
    ['to fail, to founder; to sink (of a ship)', 'verb', 'fail, founder'],
    ['to hire someone', 'verb', 'hire'],
    ['a type of flat loaf', 'noun', 'flat loaf'],
    ['A small wooden boat used by fishermen of the north coast', 'noun', 'small wooden boat'],
    ['of or relating to bees', 'adjective', 'relating to bees'],
  ])('is condensed from "%s"', (text, pos, english) => expect(condense(text, pos)).toBe(english));
});

describe.skipIf(!mirror)('with Wiktionary (needs ../shared/content)', async () => {
  const context = offlineContent(mirror);
  const full = await loadSpanish(context);

  it('has a version of its own', () => {
    expect(full.hasReference).toBe(true);
    expect(full.version).not.toBe(own.version);
  });

  it('inflects rare words and knows their gender', () => {
    expect(own.readings('ornitorrincos')).toEqual([]);
    expect(full.readings('ornitorrincos')).toMatchObject([
      { lemma: 'ornitorrinco', gender: 'm', senses: [{ id: 'w1' }] },
    ]);
    expect(tap(full, 'Lo *barnizaron.').bubble).toContain('varnished');
  });

  it('keeps our senses first', () => {
    expect(tap(full, 'Mi *tía canta.').bubble).toBe('aunt');
    expect(tap(full, 'Un *pajarito canta.').bubble).toBe('little bird');
    expect(
      full
        .readings('tapa')[0]
        .senses.map(({ id }) => id)
        .join(),
    ).toMatch(/^1.*,w\d/);
  });

  it("has every token's reading and sense among the readings of its word", async () => {
    const works = (await readWorks()).filter(({ entry }) =>
      ['marianela', 'lazarillo-de-tormes'].includes(entry.id),
    );
    const sample = await analyzeWorks(full, works, context, 25);
    expect(sample.length).toBeGreaterThan(100);
    expect(wordsWithoutBubble(full, sample, ({ sense }) => sense !== null)).toEqual([]);
  });
});
