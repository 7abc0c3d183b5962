import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Spanish } from '../../spanish/types';
import { renderSentence } from './english/sentence';
import type { TransferLexicon } from './lexicon';
import { splitClauses } from './parse/clauses';
import { markCommands } from './parse/commands';
import { convertComparisons } from './parse/comparisons';
import { markDialogueTags } from './parse/dialogue-tags';
import { restoreDislocations } from './parse/dislocations';
import { convertDurations } from './parse/durations';
import { convertExperiencerVerbs } from './parse/experiencers';
import { groupHeadlessPhrases } from './parse/headless-phrases';
import {
  convertElapsedTimes,
  convertExistentials,
  convertIdentifications,
} from './parse/impersonals';
import { groupModifiers } from './parse/modifiers';
import { groupNames } from './parse/names';
import { groupNounPhrases } from './parse/noun-phrases';
import { resolveNullSubjects } from './parse/null-subjects';
import { groupNumbers } from './parse/numbers';
import { groupPrepositions } from './parse/prepositions';
import { resolveRelatives } from './parse/relatives';
import { resolveShortReply } from './parse/replies';
import { markSpeech } from './parse/speech';
import { findSubjects } from './parse/subjects';
import { convertTokens } from './parse/tokens';
import { groupVerbs } from './parse/verb-groups';
import type { Phrase } from './phrase';
import { PhraseList } from './phrase-list';
import { reorderAdjuncts } from './transfer/adjuncts';
import { convertArticles } from './transfer/articles';
import { markPerfects, markProgressives } from './transfer/aspect';
import { translateConjunctions } from './transfer/conjunctions';
import { convertDialogue } from './transfer/dialogue';
import { convertGenitives } from './transfer/genitives';
import { expandInfinitives } from './transfer/infinitive-clauses';
import { convertInfinitives } from './transfer/infinitives';
import { convertNaming } from './transfer/naming';
import { convertNegation } from './transfer/negation';
import { insertObjects } from './transfer/objects';
import { resolvePossessives } from './transfer/possessives';
import { adjustObjectPrepositions, translatePrepositions } from './transfer/prepositions';
import { invertQuestions, markProposals, strandPrepositions } from './transfer/questions';
import { convertReflexives } from './transfer/reflexives';
import { translateRelatives } from './transfer/relatives';
import { insertSubjects } from './transfer/subjects';
import { convertSubjunctives } from './transfer/subjunctives';
import { convertTimePhrases } from './transfer/time';

type Pass = (list: PhraseList) => void;
export type EngineResources = { spanish: Pick<Spanish, 'tag'>; lexicon: TransferLexicon };

/** From words to phrases, clauses and subjects. Each pass relies on those before it. */
const PARSE_PASSES: Pass[] = [
  markSpeech,
  groupNumbers,
  groupNames,
  groupPrepositions,
  groupVerbs,
  groupModifiers,
  convertComparisons,
  resolveRelatives,
  groupNounPhrases,
  groupHeadlessPhrases,
  convertElapsedTimes,
  convertDurations,
  splitClauses,
  markDialogueTags,
  markCommands,
  convertExistentials,
  convertIdentifications,
  convertExperiencerVerbs,
  restoreDislocations,
  findSubjects,
  resolveNullSubjects,
];

/** From Spanish constructions to English ones. */
const TRANSFER_PASSES: Pass[] = [
  expandInfinitives,
  convertReflexives,
  resolvePossessives,
  translateRelatives,
  translateConjunctions,
  convertSubjunctives,
  markProposals,
  markPerfects,
  markProgressives,
  convertNaming,
  insertSubjects,
  insertObjects,
  convertTimePhrases,
  convertInfinitives,
  strandPrepositions,
  translatePrepositions,
  reorderAdjuncts,
  adjustObjectPrepositions,
  convertNegation,
  convertArticles,
  convertGenitives,
  invertQuestions,
  convertDialogue,
];

/** Word requests are answered between passes. */
async function runPasses(list: PhraseList, passes: Pass[]): Promise<void> {
  for (const pass of passes) {
    await yieldToEventLoop();
    pass(list);
  }
}

async function parseText(
  { spanish, lexicon }: EngineResources,
  text: string,
  context: Phrase[] = [],
) {
  await yieldToEventLoop();
  const sentence = spanish.tag(text);
  resolveShortReply(sentence.words, context);
  await yieldToEventLoop();
  const list = new PhraseList(convertTokens(lexicon, text, sentence), context);
  await runPasses(list, PARSE_PASSES);
  return list;
}

/** Translates modern Spanish. `before` is the preceding text, which is not translated. */
export async function translateSentence(
  resources: EngineResources,
  text: string,
  before: string,
): Promise<string> {
  const context = await parseText(resources, before);
  const list = await parseText(resources, text, context.getAll());
  await runPasses(list, TRANSFER_PASSES);
  return renderSentence(list.getAll());
}
