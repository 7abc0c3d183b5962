import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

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
  async function prepareText(text: string): Promise<string> {
    // Word requests are answered between paragraphs.
    await yieldToEventLoop();
    return spanish.modernize(clean(text));
  }

  const paragraphsBefore: string[] = [];
  for (const paragraph of passage.before?.split('\n') ?? []) {
    paragraphsBefore.push(await prepareText(paragraph));
  }
  const clipped = clipSentence(passage.text);
  const english = await engine.translate(await prepareText(clipped), paragraphsBefore.join('\n'));
  return clipped === passage.text ? english : english.replace(/[\s.,;:…]*$/, '…');
}
