export const MAX_NESTING = 500;

export class NestingError extends Error {}

export function checkNesting(depth: number): void {
  if (depth > MAX_NESTING) throw new NestingError(`Elements nest more than ${MAX_NESTING} deep.`);
}

/** An element's name without its namespace prefix. */
export function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

/** HTML's leniency and entities, with XML's empty tags and CDATA. */
export const XHTML = { recognizeSelfClosing: true, recognizeCDATA: true };
