import { collapseSpaces } from '@glosa/core/text';
import { clipSentence, type Passage } from '@glosa/core/translate-api';

import type { SentenceEngine } from '../services';
import type { Spanish } from '../spanish/types';

/** Control characters, soft hyphens and half characters, which no engine should see. */
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}]/gu;

const clean = (text: string) =>
  collapseSpaces(collapseSpaces(text).replace(INVISIBLE, '')).normalize();

/** A sentence's English. When only its start is translated, the English ends in "…". */
export async function translatePassage(
  engine: Pick<SentenceEngine, 'translate'>,
  spanish: Pick<Spanish, 'modernize'>,
  passage: Passage,
): Promise<string> {
  const clipped = clipSentence(passage.text);
  const prepareText = (text: string) => spanish.modernize(clean(text));
  const paragraphsBefore = passage.before?.split('\n') ?? [];
  const english = await engine.translate(
    prepareText(clipped),
    paragraphsBefore.map(prepareText).join('\n'),
  );
  return clipped === passage.text ? english : english.replace(/[\s.,;:…]*$/, '…');
}
