type Span = { start: number; end: number };
export type ExcerptPart = { text: string; marked: boolean };

/** Splits a text at its marked spans, keeping up to `reach` characters of whole words around them. */
export function excerpt(text: string, spans: readonly Span[], reach: number): ExcerptPart[] {
  const parts = spans.flatMap(({ start, end }, index) => [
    { text: text.slice(spans[index - 1]?.end ?? start, start), marked: false },
    { text: text.slice(start, end), marked: true },
  ]);
  const before = text.slice(0, spans[0]?.start ?? 0);
  const after = text.slice(spans.at(-1)?.end ?? 0);
  const lead = before.length > reach ? `…${before.slice(-reach).replace(/^\S*\s*/, '')}` : before;
  const tail =
    after.length > reach ? `${after.slice(0, reach).replace(/[\s,;:]*\S*$/, '')}…` : after;
  return [{ text: lead, marked: false }, ...parts, { text: tail, marked: false }].filter(
    (part) => part.text !== '',
  );
}
