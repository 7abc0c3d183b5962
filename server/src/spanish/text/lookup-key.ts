import { normalizeWord } from '@glosa/core/text';

const NORMALIZED_WORDS = /^[a-zñáéíóúü]+(?: [a-zñáéíóúü]+)*$/;

/** `normalizeWord`, skipped for the many words that it would leave unchanged. */
export function toLookupKey(surface: string): string {
  return NORMALIZED_WORDS.test(surface) ? surface : normalizeWord(surface);
}
