import { collapseSpaces } from '@glosa/core/text';

/** Drops the inverted marks, and sets quotation marks as American English does. */
export function convertPunctuation(text: string): string {
  return collapseSpaces(text)
    .replace(/[¿¡]/g, '')
    .replace(/«\s*|^»\s*/g, '“')
    .replace(/\s*»/g, '”')
    .replace(/(?<=[!?…]”)[.,]/g, '')
    .replace(/(?<=[\p{L}\p{N}])([”"])([.,])(?!\.)/gu, '$2$1');
}
