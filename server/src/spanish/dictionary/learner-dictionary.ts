import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Entry } from './entry';
import { parseEntry } from './entry-format';

export const DICTIONARY_FOLDER = fileURLToPath(
  new URL('../../../data/dictionary', import.meta.url),
);

/** The files of server/data/dictionary, which its README describes. */
export type LearnerDictionary = {
  hash: string;
  words: Entry[];
  expressions: Entry[];
  groups: Map<string, string[]>;
  /** Rows of lemma, part of speech and forms. */
  irregularForms: string[][];
  /** Rows of lemma, part of speech and count in the catalog, commonest first. */
  frequencies: string[][];
  /** From an old, spoken or abbreviated spelling to the standard one. */
  spellings: Map<string, string>;
  personalNames: Set<string>;
};

export function tableRows(text: string): string[][] {
  return text
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

export async function readLearnerDictionary(): Promise<LearnerDictionary> {
  const names = await readdir(DICTIONARY_FOLDER, { recursive: true });
  const files = await Promise.all(
    names
      .filter((name) => name.endsWith('.tsv'))
      .sort()
      .map(async (name) => ({
        name,
        text: await readFile(path.join(DICTIONARY_FOLDER, name), 'utf8'),
      })),
  );
  const rowsOf = (prefix: string) =>
    files.filter(({ name }) => name.startsWith(prefix)).flatMap(({ text }) => tableRows(text));
  const groups = new Map(
    rowsOf('groups').map(([name = '', words = '']) => [name, words.split(' ')]),
  );
  const hash = createHash('sha256');
  for (const { text } of files) hash.update(text);

  return {
    hash: hash.digest('hex').slice(0, 12),
    words: rowsOf('words').map((row) => parseEntry(row, groups)),
    expressions: rowsOf('expressions').map((row) => parseEntry(row, groups)),
    groups,
    irregularForms: rowsOf('forms'),
    frequencies: rowsOf('frequency'),
    spellings: new Map(rowsOf('spellings').map(([from = '', to = '']) => [from, to])),
    personalNames: new Set(rowsOf('personal-names').flat()),
  };
}
