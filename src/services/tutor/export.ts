import type { SavedWord } from '@glosa/core/words';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { formatWordClass } from '@/i18n/word-class';
import { excerpt } from '@/utils/excerpt';
import { headword } from '@/utils/headword';

type ExportedWord = SavedWord & { book: string };

/** A deck column creates its deck in every Anki that reads headers, which "#deck" does not. */
const ANKI_HEADERS = [
  'separator:Tab',
  'html:true',
  'notetype:Basic',
  'deck column:3',
  'tags column:4',
];
const ANKI_DECK = 'Glosa';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's own pattern misses a formula that follows a space or runs over several lines. */
const FORMULA = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;
/** Where the list separator is ";", Excel ignores our quotes and starts a cell at these too. */
const DELIMITER_BEFORE_FORMULA = /[;\t\r\n](?="*[=+\-@＝＋－＠])/g;

/** Covers "[" too, since Anki plays "[sound:…]". */
function ankiText(text: string): string {
  return text.replace(/[&<>[]/g, (mark) => `&#${mark.charCodeAt(0)};`).replace(/\r\n?|\n/g, '<br>');
}

/** Anki knows a note by its first field, so that holds only what stays when a word is edited. */
function ankiNote(word: ExportedWord): string[] {
  const sentence = excerpt(word.contextSentence, word.contextSpans, Infinity)
    .map(({ text, marked }) => (marked ? `<b>${ankiText(text)}</b>` : ankiText(text)))
    .join('');
  const back = [
    ankiText(word.translation),
    sentence && `<i>${sentence}</i>`,
    ankiText(word.note ?? ''),
  ];
  const tag = ['glosa', word.book.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('_')];
  return [
    ankiText(headword(word)),
    back.filter(Boolean).join('<br><br>'),
    ANKI_DECK,
    tag.filter(Boolean).join('::'),
  ];
}

function localDate(time: string): string {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function escapeEmbeddedFormulas(text: string): string {
  return text.replace(DELIMITER_BEFORE_FORMULA, (delimiter) => `${delimiter}'`);
}

function buildCsvRows(words: ExportedWord[]): Record<string, string>[] {
  const columns = i18n.t('tutor:export.columns', { returnObjects: true });
  return words.map((word) => ({
    [columns.word]: escapeEmbeddedFormulas(word.lemma),
    [columns.translation]: escapeEmbeddedFormulas(word.translation),
    [columns.pos]: formatWordClass(word),
    [columns.surface]: escapeEmbeddedFormulas(word.surface),
    [columns.sentence]: escapeEmbeddedFormulas(word.contextSentence),
    [columns.book]: escapeEmbeddedFormulas(word.book),
    [columns.note]: escapeEmbeddedFormulas(word.note ?? ''),
    [columns.added]: localDate(word.createdAt),
    [columns.due]: localDate(word.dueAt),
  }));
}

export const WORD_FILES = {
  anki: (words: ExportedWord[]) => ({
    name: 'glosa-words-anki.txt',
    mimeType: 'text/plain',
    text: [
      ...ANKI_HEADERS.map((header) => `#${header}`),
      Papa.unparse(words.map(ankiNote), { delimiter: '\t', newline: '\n', quotes: true }),
    ].join('\n'),
  }),
  csv: (words: ExportedWord[]) => ({
    name: 'glosa-words.csv',
    mimeType: 'text/csv',
    text:
      BYTE_ORDER_MARK +
      Papa.unparse(buildCsvRows(words), { quotes: true, escapeFormulae: FORMULA }),
  }),
};

export type ExportFormat = keyof typeof WORD_FILES;
