const VOWEL_SOUND =
  /^(?!eu|one|once|u[^aeiou][aeiou])[aeiou]|^(?:un[aeou]|unin|unim|hour|hon(?:est|o)|heir)/i;

export function capitalizeFirst(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Changes "a" to "an" before a vowel sound. */
export function inflectIndefiniteArticles(text: string): string {
  return text.replace(/(?<![\p{L}\p{N}'’-])a(?= [«“"]?(\p{L}+))/gu, (article, next: string) =>
    VOWEL_SOUND.test(next) ? 'an' : article,
  );
}
