import type { FileErrorCode } from '@glosa/core/imports';

import { NestingError } from '../html/markup';

/** A reason in the file itself why it cannot become a book. */
export class EpubFault extends Error {
  constructor(readonly reason: FileErrorCode) {
    super(`The EPUB was refused as ${reason}.`);
  }
}

/** Throws again any error that is ours and not the file's. */
export function getFileErrorCode(error: unknown): FileErrorCode {
  if (error instanceof EpubFault) return error.reason;
  if (error instanceof NestingError) return 'too-complex';
  throw error;
}
