import { normalizeWord } from '@glosa/core/text';

const SPANISH_WORDS = /^[a-zñáéíóúü]+(?: [a-zñáéíóúü]+)*$/i;

/** `normalizeWord`, with a fast path for the many words of which it changes only the case. */
export function toLookupKey(surface: string): string {
  return SPANISH_WORDS.test(surface) ? surface.toLowerCase() : normalizeWord(surface);
}
