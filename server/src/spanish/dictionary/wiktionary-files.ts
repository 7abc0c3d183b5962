import type { PartOfSpeech } from '@glosa/core/translation';

import type { Definition } from './wiktionary-senses';

/** Headwords are indexed at load, and a definition is parsed only when it is asked for. */
export type DefinitionSource = {
  headwords: Iterable<string>;
  define(headword: string): Definition[];
};

const PARTS_OF_SPEECH: [RegExp, PartOfSpeech][] = [
  [/^(?:noun|n|mf|[mf]p?)$/, 'noun'],
  [/^(?:verb|v[itrp]*)$/, 'verb'],
  [/^adj$/, 'adjective'],
  [/^adv$/, 'adverb'],
  [/^(?:intj|interj)$/, 'interjection'],
  [/^num$/, 'numeral'],
];
const BLOCK = /<i>(\w+)<\/i><br><ol>(.*?)<\/ol>/gs;
const ITEM = /<li>(?:\((.*?)\) )?(.*?)<\/li>/gs;
const OLD_LINE = /\{(.+?)\} (?:\[(.*?)\] )?.*?:: (.+)/;
const COMMON_WORD = /^[a-zñáéíóúü]+$/;
const RECORD_BYTES = 9;

function definition(id: string, wordClass = '', labels = '', text = ''): Definition[] {
  const pos = PARTS_OF_SPEECH.find(([pattern]) => pattern.test(wordClass))?.[1];
  return pos ? [{ id, pos, labels, text }] : [];
}

/** Each index record is a headword, a NUL, and its article's offset and length. */
export function openStarDict(index: Buffer, articles: Buffer): DefinitionSource {
  const records = new Map<string, number>();
  for (let start = 0; start < index.length;) {
    const end = index.indexOf(0, start);
    const headword = index.toString('utf8', start, end);
    if (COMMON_WORD.test(headword)) records.set(headword, end + 1);
    start = end + RECORD_BYTES;
  }
  return {
    headwords: records.keys(),
    define(headword) {
      const record = records.get(headword);
      if (record === undefined) return [];
      const offset = index.readUInt32BE(record);
      const article = articles.toString('utf8', offset, offset + index.readUInt32BE(record + 4));
      let count = 0;
      return [...article.matchAll(BLOCK)].flatMap(([, wordClass, items = '']) =>
        [...items.matchAll(ITEM)].flatMap(([, labels, text]) =>
          definition(`w${++count}`, wordClass, labels, text),
        ),
      );
    },
  };
}

/** The 2015 extract has one sense a line, and a headword's lines are together. */
export function openSenseList(text: string): DefinitionSource {
  const articles = new Map<string, string>();
  for (const [lines, headword = ''] of text.matchAll(/^(\S+) \{.*(?:\n\1 \{.*)*/gm)) {
    const earlier = articles.get(headword);
    articles.set(headword, earlier ? `${earlier}\n${lines}` : lines);
  }
  return {
    headwords: articles.keys(),
    define: (headword) =>
      (articles.get(headword)?.split('\n') ?? []).flatMap((line, index) => {
        const [, wordClass, labels, meaning] = OLD_LINE.exec(line) ?? [];
        const allLabels = wordClass === 'vr' || wordClass === 'vp' ? 'reflexive' : labels;
        return definition(`wb${index + 1}`, wordClass, allLabels, meaning);
      }),
  };
}
