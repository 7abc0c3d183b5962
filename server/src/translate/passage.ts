import { collapseSpaces } from '@glosa/core/text';
import { clipSentence, type Passage } from '@glosa/core/translate-api';

import type { SentenceEngine } from '../services';
import type { Spanish } from '../spanish/types';
import { looksUnfaithful, translateFaithfully, type Translate } from './faithful';

/** Control characters, soft hyphens and half characters, which no engine should see. */
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}]/gu;
const SENTENCE_END = /(?<=[.!?…:;]["”»]?)\s+/;

const clean = (text: string) =>
  collapseSpaces(collapseSpaces(text).replace(INVISIBLE, '')).normalize();
const piecesOf = (text = '') => text.split(SENTENCE_END).filter(Boolean);

/** Translates a fragment with its neighbours. Undefined when its own part cannot be told apart. */
async function translateInContext(translate: Translate, { before, text, after }: Passage) {
  if (!before && !after) return undefined;
  const spanish = [before, text, after].flatMap((part) => piecesOf(part));
  const english = piecesOf(await translate(spanish.join(' ')));
  const own = english
    .slice(piecesOf(before).length, english.length - piecesOf(after).length)
    .join(' ');
  return english.length === spanish.length && !looksUnfaithful(text, own) ? own : undefined;
}

/** A sentence's English. When only its start is translated, the English ends in "…". */
export async function translatePassage(
  engine: Pick<SentenceEngine, 'translate'>,
  spanish: Pick<Spanish, 'modernize'>,
  passage: Passage,
): Promise<string> {
  const clipped = clipSentence(passage.text);
  const prepare = (part = '') => spanish.modernize(clean(part));
  const text = prepare(clipped);
  // Given no words, a model makes some up.
  const translate: Translate = async (part) =>
    /\p{L}/u.test(part) ? clean(await engine.translate(part)) : part;

  const english =
    (await translateInContext(translate, {
      text,
      before: prepare(passage.before),
      after: prepare(passage.after),
    })) ?? (await translateFaithfully(translate, text));
  if (text && !english) throw new Error('The engine gave no translation.');
  return clipped === passage.text ? english : english.replace(/[\s.,;:…]*$/, '…');
}
