import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Entry } from '../../spanish/dictionary/entry';
import { parseEntry } from '../../spanish/dictionary/entry-format';
import { tableRows } from '../../spanish/dictionary/learner-dictionary';
import { indexPatterns, type PatternIndex } from '../../spanish/expressions/patterns';
import type { Spanish } from '../../spanish/types';

const DATA_DIRECTORY = new URL('../../../data/translation/', import.meta.url);

/** The entries whose English in a running sentence differs from their gloss in the dictionary. */
export type TransferLexicon = {
  hash: string;
  findEntry(word: Pick<Entry, 'lemma' | 'pos'>): Entry | undefined;
  patterns: PatternIndex;
};

const toKey = ({ lemma, pos }: Pick<Entry, 'lemma' | 'pos'>) => `${lemma} ${pos}`;
const readDataFile = (name: string) => readFile(new URL(name, DATA_DIRECTORY), 'utf8');

export async function loadTransferLexicon({ groups }: Spanish): Promise<TransferLexicon> {
  const [words, expressions] = await Promise.all([
    readDataFile('words.tsv'),
    readDataFile('expressions.tsv'),
  ]);
  const parseEntries = (text: string) => tableRows(text).map((row) => parseEntry(row, groups));
  const entries = new Map(parseEntries(words).map((entry) => [toKey(entry), entry]));
  return {
    hash: createHash('sha256').update(words).update(expressions).digest('hex').slice(0, 12),
    findEntry: (word) => entries.get(toKey(word)),
    patterns: indexPatterns(parseEntries(expressions), { band: () => 0 }),
  };
}
