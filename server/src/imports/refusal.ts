import type { FileErrorCode } from '@glosa/core/imports';

import { HttpError } from '../http/errors';

const REFUSALS: Record<FileErrorCode, [status: number, message: string]> = {
  'not-epub': [415, 'The name of the file must end in .epub.'],
  'too-large': [413, 'The file is larger than 50 MB.'],
  'too-complex': [413, 'The book is past the limits on unpacked size, entries or nesting.'],
  invalid: [422, "The file is damaged or isn't an EPUB book."],
  'copy-protected': [422, "This book is copy-protected and can't be imported."],
  'no-text': [422, 'The book has only pictures.'],
};

export function createUploadError(reason: FileErrorCode): HttpError {
  const [status, message] = REFUSALS[reason];
  return new HttpError(status, reason, message);
}
