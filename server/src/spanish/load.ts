import type { ContentContext } from '../content/pinned-files';
import { analyzeParagraph } from './analyze';
import { createCandidateFinder } from './context/candidates';
import { tagSentence } from './context/tag-sentence';
import { readLearnerDictionary } from './dictionary/learner-dictionary';
import { createLexicon } from './dictionary/lexicon';
import { loadReference } from './dictionary/reference';
import { toReading } from './english/reading';
import { parseExpression } from './expressions/look-up';
import { findExpressions } from './expressions/matcher';
import { indexPatterns } from './expressions/patterns';
import { modernizeSentence } from './modernize';
import { createWordParser } from './morphology/word-parser';
import { parseParagraphs } from './parse-paragraphs';
import { stripAccents } from './text/accents';
import { detectVariety } from './text/variety';
import type { Spanish } from './types';
import { conjugationTable } from './verbs/conjugation-table';

/** Raise this with any change to the code that alters an analysis or a reading. */
const RULES_VERSION = 3;

export async function loadSpanish(context: ContentContext): Promise<Spanish> {
  const [dictionary, reference] = await Promise.all([
    readLearnerDictionary(),
    loadReference(context),
  ]);
  const lexicon = createLexicon(dictionary, reference);
  const parseWord = createWordParser(dictionary, lexicon);
  const findCandidates = createCandidateFinder(parseWord, dictionary.personalNames);
  const patterns = indexPatterns(dictionary.expressions, lexicon);

  return {
    version: `${RULES_VERSION}-${dictionary.hash}-${reference ? 'full' : 'own'}`,
    hasReference: reference !== null,
    analyze: (
      paragraph,
      variety = detectVariety([paragraph]),
      parsed = parseParagraphs([paragraph], findCandidates).flat(),
    ) => analyzeParagraph(paragraph, parsed, patterns, variety),
    parseParagraphs: (paragraphs) => parseParagraphs(paragraphs, findCandidates),
    tag(sentence) {
      const words = tagSentence(sentence, findCandidates);
      return { words, expressions: findExpressions(words, patterns) };
    },
    groups: dictionary.groups,
    readings(key) {
      const parses = key.includes(' ') ? parseExpression(key, patterns, parseWord) : parseWord(key);
      return parses.map((parse) => toReading(parse, key, lexicon));
    },
    conjugate(lemma) {
      const isVerb = [lexicon.own, lexicon.reference]
        .flatMap(({ find }) => find(stripAccents(lemma)))
        .some((entry) => entry.lemma === lemma && entry.pos === 'verb');
      return isVerb ? conjugationTable(lemma) : null;
    },
    modernize: (sentence) => modernizeSentence(sentence, findCandidates),
  };
}
