import type { Role } from './roles';

const MAX_MARK_LENGTH = 16;
const COUNTER = /^[[({]?\s*(?:p[aá]?g?(?:e|ina)?\.?\s*)?(?:\d+|[ivxlcdm]+)\.?\s*[\])}]?$/i;
const NOTE_SIGN = /^(?:[[({]\s*(?:\d+|[a-z]|[ivx]+|[*†‡]+)\s*[\])}]|[*†‡]+|[⁰¹²³⁴-⁹]+)$/i;
const NOTE_NUMBER = /^(?:\d+|[a-z]|[ivx]+)[.)]?$/i;
const LINK_BACK = /^(?:<<|[↩↵←↑⏎^][\ufe0e\ufe0f]?)$/;

/** A capital letter that opens a paragraph, with any punctuation before it. */
export const INITIAL = /^[—–«“"¿¡-]{0,2}\p{Lu}$/u;

const isCounter = (line: string) => line.length <= MAX_MARK_LENGTH && COUNTER.test(line.trim());

type Inline = {
  text: string;
  role: Role;
  isLink: boolean;
  isRaised: boolean;
  /** The text just before it, or null at the start of a block. */
  before: string | null;
};

/** Tells the inline elements that are no part of the sentence around them. */
export function markOf(inline: Inline): 'note-reference' | 'furniture' | null {
  const { text, role, isLink, isRaised, before } = inline;
  // The numbers of blank pages can share one element, a line each.
  if (role === 'counter' && text.split('\n').every(isCounter)) return 'furniture';
  if (text.length > MAX_MARK_LENGTH) return null;
  if (isLink && LINK_BACK.test(text)) return 'furniture';

  const isDeclared = role === 'note-reference';
  if (before === null || !(isLink || isDeclared || isRaised)) return null;
  if (NOTE_SIGN.test(text) || (isDeclared && text === '')) return 'note-reference';
  if ((isDeclared || (isLink && isRaised)) && NOTE_NUMBER.test(text)) return 'note-reference';
  // A figure that touches a word, though not a power such as m<sup>2</sup>.
  const touchesWord = /(?:\p{L}{3}|[.,;:!?»”…])$/u.test(before.slice(-3));
  return touchesWord && /^\d+$/.test(text) ? 'note-reference' : null;
}
