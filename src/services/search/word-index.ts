import { placeOf, type Block, type Sentence, type Token } from '@glosa/core/book';

import { createWordForm, matchTerm, parseQuery, type TermForms, type WordForm } from './terms';

/** `forms`, `starts` and `ends` are parallel arrays with one element per token. */
type IndexedSentence = {
  position: number;
  text: string;
  forms: WordForm[];
  starts: number[];
  ends: number[];
};

/** `start` and `end` are book positions. `exact` is false for another form of the query. */
export type SearchMatch = {
  sentence: { position: number; text: string };
  start: number;
  end: number;
  exact: boolean;
};

function containsPhrase(forms: WordForm[], firstIndex: number, phrase: Set<WordForm>[]): boolean {
  return phrase.every((accepted, offset) => {
    const form = forms[firstIndex + offset];
    return form !== undefined && accepted.has(form);
  });
}

function findMatches(sentences: IndexedSentence[], terms: TermForms[]): SearchMatch[] {
  const phrase = terms.map((term) => term.all);
  const exactPhrase = terms.map((term) => term.exact);
  const [firstTerm] = phrase;
  if (!firstTerm) return [];

  const matches: SearchMatch[] = [];
  for (const sentence of sentences) {
    const { position, forms, starts, ends } = sentence;
    forms.forEach((form, index) => {
      if (!firstTerm.has(form) || !containsPhrase(forms, index, phrase)) return;
      matches.push({
        sentence,
        start: position + (starts[index] ?? 0),
        end: position + (ends[index + phrase.length - 1] ?? 0),
        exact: containsPhrase(forms, index, exactPhrase),
      });
    });
  }
  return matches;
}

/** An in-memory index of one book. Chunks may be added in any order. */
export function createWordIndex() {
  const vocabulary = new Map<string, WordForm>();
  const sentencesByChunk: IndexedSentence[][] = [];

  function internForm({ surface, lemma }: Token): WordForm {
    const key = `${surface} ${lemma}`;
    let form = vocabulary.get(key);
    if (!form) {
      form = createWordForm(surface, lemma);
      vocabulary.set(key, form);
    }
    return form;
  }

  function indexSentence(sentence: Sentence): IndexedSentence {
    return {
      position: placeOf(sentence),
      text: sentence.text,
      forms: sentence.tokens.map(internForm),
      starts: sentence.tokens.map((token) => token.start),
      ends: sentence.tokens.map((token) => token.end),
    };
  }

  return {
    hasChunk: (chunkIndex: number) => sentencesByChunk[chunkIndex] !== undefined,

    addChunk(chunkIndex: number, blocks: Block[]): void {
      sentencesByChunk[chunkIndex] = blocks.flatMap((block) => block.sentences).map(indexSentence);
    },

    /** Returns the occurrences of a word or phrase, in reading order. */
    search(query: string): SearchMatch[] {
      const forms = [...vocabulary.values()];
      const terms = parseQuery(query).map((term) => matchTerm(forms, term));
      return findMatches(sentencesByChunk.flat(), terms);
    },
  };
}
