import { Parser } from 'htmlparser2';

export const MAX_NESTING = 500;
const SCAN_SLICE_BYTES = 32 * 1024;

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

/** Throws a NestingError for a document that nests too deep, in constant memory. */
export function scanNesting(document: Buffer): void {
  let depth = 0;
  const parser = new Parser(
    { onopentagname: () => checkNesting(++depth), onclosetag: () => void depth-- },
    XHTML,
  );
  for (let offset = 0; offset < document.length; offset += SCAN_SLICE_BYTES) {
    parser.write(document.toString('latin1', offset, offset + SCAN_SLICE_BYTES));
  }
}
