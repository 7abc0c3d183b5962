const MARKED = 'áéíóúàèìòùâêîôûäëïöü';
const VOWELS = 'aeiou';
const ANY_MARK = new RegExp(`[${MARKED}]`);
const ALL_MARKS = new RegExp(ANY_MARK, 'g');
const ACUTE = /[áéíóú]/;
const SYLLABLE_CORE = /[iuü]*[aeo][iu]?|[iuü]+/g;
const HIATUS = /[aeo]h?[íú]|[íú]h?[aeo]/;

const plainVowel = (vowel: string) => VOWELS.charAt(MARKED.indexOf(vowel) % VOWELS.length);

/** Keeps ñ, which is a letter of its own. */
export function stripAccents(word: string): string {
  return ANY_MARK.test(word) ? word.replace(ALL_MARKS, plainVowel) : word;
}

/** `stripAccents(word) === plain`, without building a string. `plain` must have no accents. */
export function equalsWithoutAccents(word: string, plain: string): boolean {
  if (word.length !== plain.length) return false;
  for (let index = word.length - 1; index >= 0; index -= 1) {
    const letter = word.charAt(index);
    if (letter !== plain[index] && plainVowel(letter) !== plain[index]) return false;
  }
  return true;
}

export function hasAccent(word: string): boolean {
  return ACUTE.test(word);
}

export function accentAt(word: string, index: number): string {
  const accented = MARKED[VOWELS.indexOf(word.charAt(index))];
  return accented ? word.slice(0, index) + accented + word.slice(index + 1) : word;
}

export function isMonosyllable(word: string): boolean {
  return !HIATUS.test(word) && stripAccents(word).match(SYLLABLE_CORE)?.length === 1;
}

/** The index of the vowel that carries the stress. */
export function stressedVowel(word: string): number {
  if (hasAccent(word)) return word.search(ACUTE);
  const cores = [...word.matchAll(SYLLABLE_CORE)];
  const core = (/[aeiouns]$/.test(word) ? cores.at(-2) : undefined) ?? cores.at(-1);
  return core ? core.index + core[0].search(/[aeo]|.$/) : -1;
}

/** Lengthens a word without moving its stress: joven, jóvenes; nación, naciones; di, dímelo. */
export function addSyllables(word: string, ending: string): string {
  if (HIATUS.test(word + ending)) return word + ending;
  const stress = stressedVowel(word);
  const plain = word.replace(ACUTE, plainVowel) + ending;
  return stressedVowel(plain) === stress ? plain : accentAt(plain, stress);
}
