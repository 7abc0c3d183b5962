import { readFile } from 'node:fs/promises';

import { tableRows } from '@glosa/server/spanish/dictionary/learner-dictionary';

const CONTENT_TAGS = ['NOUN', 'VERB', 'ADJ', 'ADV'];

/** The treebank splits dárselo in three. Its first part stands for the written word. */
function listWrittenWords(conllu) {
  const words = [];
  let coveredTo = 0;
  tableRows(conllu).forEach(([id, surface], index, rows) => {
    const [first, last = first] = id.split('-').map(Number);
    if (first <= coveredTo || !Number.isInteger(first)) return;
    const [, , lemma, tag] = rows[last > first ? index + 1 : index];
    words.push({ surface, lemma: lemma.toLowerCase(), tag });
    coveredTo = last;
  });
  return words;
}

/** A participle may have its verb or itself as its lemma. */
function isSameLemma(spanish, ours, theirs) {
  return (
    ours === theirs ||
    spanish.conjugate(ours)?.participle === theirs ||
    spanish.conjugate(theirs)?.participle === ours
  );
}

/** Whether each content word of a CoNLL-U file gets its lemma, from the raw text. */
export async function scoreLemmas(spanish, file) {
  const sentences = (await readFile(file, 'utf8')).trim().split('\n\n');
  return sentences.flatMap((conllu) => {
    const text = /^# text = (.*)/m.exec(conllu)[1];
    const lemmaAt = new Map(
      spanish
        .analyze(text)
        .flatMap(({ start, tokens }) =>
          tokens.map((token) => [start + token.start, token.lemma.toLowerCase()]),
        ),
    );
    let end = 0;
    return listWrittenWords(conllu).flatMap(({ surface, lemma, tag }) => {
      const start = text.indexOf(surface, end);
      end = start + surface.length;
      return CONTENT_TAGS.includes(tag)
        ? isSameLemma(spanish, lemmaAt.get(start) ?? '', lemma)
        : [];
    });
  });
}
