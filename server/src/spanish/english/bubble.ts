export const MAX_BUBBLE_WORDS = 5;

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function synonymsOf(english: string): string[] {
  return english.split(', ');
}

/** The first two different phrases if both fit in the bubble, or else the first that does. */
export function fitBubble(phrases: string[]): string {
  const pair = [...new Set(phrases)].slice(0, 2).join(', ');
  return (
    [pair, ...phrases].find((text) => countWords(text) <= MAX_BUBBLE_WORDS) ??
    pair.split(' ', MAX_BUBBLE_WORDS).join(' ')
  );
}
