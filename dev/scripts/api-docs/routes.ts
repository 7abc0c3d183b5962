import * as account from '@glosa/core/account';
import { newSessionSchema, signInGrantSchema, signInLinkSchema } from '@glosa/core/auth';
import { bookOutlineSchema } from '@glosa/core/book';
import * as catalog from '@glosa/core/catalog';
import * as glossary from '@glosa/core/glossary';
import { IMPORT_FILE_FIELD, importQuerySchema } from '@glosa/core/imports';
import { libraryItemSchema, librarySchema, readingPositionSchema } from '@glosa/core/library';
import { entitlementReportSchema, premiumStatusSchema } from '@glosa/core/premium';
import * as sync from '@glosa/core/sync/requests';
import { wordRules } from '@glosa/core/sync/word-rules';
import { sentenceAnswerSchema, translateRequestSchema } from '@glosa/core/translate-api';
import { conjugationSchema, partOfSpeechSchema, wordAnswerSchema } from '@glosa/core/translation';
import { encounterSchema } from '@glosa/core/words';
import type { z } from 'zod';

export type RouteDescription = {
  summary: string;
  allowsGuests?: true;
  /** Covers the path, query and body together. */
  request?: z.ZodType;
  /** The schema of a JSON body, or a description of another body. The default is an empty 204. */
  response?: z.ZodType | string;
  /** Each is "STATUS code". */
  errors?: string[];
};

/** Documented once, and linked from the routes that use them. */
export const SHARED_TYPES: Record<string, z.ZodType> = {
  User: account.userSchema,
  LibraryItem: libraryItemSchema,
  ReadingPosition: readingPositionSchema,
  Encounter: encounterSchema,
  WordEntry: wordRules.schema,
  WordAnswer: wordAnswerSchema,
  SentenceAnswer: sentenceAnswerSchema,
  Glossary: glossary.glossarySchema,
  PartOfSpeech: partOfSpeechSchema,
};

const NOT_FOUND = '404 not-found';
const BOOK_ERRORS = [NOT_FOUND, '451 not-in-your-country'];
const CHANGE_ERRORS = ['409 clock-ahead'];
const WORD_ERRORS = [...CHANGE_ERRORS, NOT_FOUND, '402 word-limit', '422 history-full'];

/** Routes by section, keyed as Express registers them. */
export const ROUTE_SECTIONS: Record<string, Record<string, RouteDescription>> = {
  'Sign-in': {
    'GET /auth/sign-in': {
      summary: 'Starts a sign-in. `redirect_uri` must be one of `SIGN_IN_REDIRECTS`.',
      allowsGuests: true,
      request: signInLinkSchema,
      response: 'an HTML form that asks for an e-mail address.',
    },
    'POST /auth/sign-in': {
      summary: 'Takes the same query and the form field `email`, and mails a code.',
      allowsGuests: true,
      response: '303 to `/auth/code`, or the form with an error (400, 429 or 503).',
    },
    'GET /auth/code': {
      summary: 'Takes the same query plus `attempt`, as the redirect gives them.',
      allowsGuests: true,
      response: 'an HTML form that asks for the code.',
    },
    'POST /auth/code': {
      summary: 'Checks the form field `code`.',
      allowsGuests: true,
      response: '303 to `redirect_uri` with `code` and `state`, or the form with an error (400).',
    },
    'POST /auth/session': {
      summary: "Exchanges the redirect's `code` for a token. A new address becomes an account.",
      allowsGuests: true,
      request: signInGrantSchema,
      response: newSessionSchema,
      errors: ['400 invalid-grant'],
    },
    'DELETE /auth/session': { summary: "Revokes the request's token." },
  },
  Account: {
    'GET /account': { summary: 'Returns the signed-in user.', response: account.userSchema },
    'PATCH /account': {
      summary: 'Sets the country or the reminder. The reminder with the later `updatedAt` wins.',
      request: account.accountChangeSchema,
      response: account.userSchema,
    },
    'DELETE /account': { summary: 'Deletes the account with all its rows, uploads and jobs.' },
    'GET /account/deleted': {
      summary: "Tells a signed-out phone whether to erase an account's local data.",
      allowsGuests: true,
      request: account.deletionQuerySchema,
      response: account.deletionStatusSchema,
    },
    'POST /entitlement': {
      summary: "Verifies the store's `proof` of purchase, and the account's earlier proofs.",
      request: entitlementReportSchema,
      response: premiumStatusSchema,
      errors: ['409 proof-taken', '422 proof-rejected', '503 store-unavailable'],
    },
  },
  Books: {
    'GET /catalog': {
      summary: "Lists a country's books. The default `country` is the account's.",
      allowsGuests: true,
      request: catalog.countryQuerySchema,
      response: catalog.catalogSchema,
    },
    'GET /covers/:id.svg': {
      summary: "Returns a catalog book's cover. It is the only cacheable response.",
      allowsGuests: true,
      response: 'an SVG image.',
      errors: [NOT_FOUND],
    },
    'GET /books/:id': {
      summary: "Returns a book's outline. Every route under `/books` also takes `country`.",
      allowsGuests: true,
      response: bookOutlineSchema,
      errors: BOOK_ERRORS,
    },
    'GET /books/:id/chunks/:index': {
      summary: 'Returns analysed text. A guest can read the first chapter only.',
      allowsGuests: true,
      request: catalog.chunkRequestSchema,
      response: 'JSON that `unpackChunk` in `core/src/chunk-codec.ts` decodes.',
      errors: [...BOOK_ERRORS, '403 sign-in-required', '409 stale-version'],
    },
    'POST /imports': {
      summary: `Queues the EPUB in the multipart field \`${IMPORT_FILE_FIELD}\`, with status 202. The fields below go in the query. Repeating an \`id\` returns the same item.`,
      request: importQuerySchema,
      response: libraryItemSchema,
      errors: [
        '402 premium-required',
        '409 id-taken',
        '413 too-large',
        '413 too-complex',
        '415 not-epub',
        '422 invalid',
        '422 copy-protected',
      ],
    },
    'GET /imports/:id/cover': {
      summary: "Returns an imported book's cover.",
      response: 'an image.',
      errors: [NOT_FOUND],
    },
  },
  Translation: {
    'POST /translate': {
      summary: 'Translates a word or a sentence. A sentence requires a token.',
      allowsGuests: true,
      request: translateRequestSchema,
      response: wordAnswerSchema.or(sentenceAnswerSchema),
      errors: ['402 sentence-limit', '503 no-engine', '503 not-translated'],
    },
    'GET /conjugations/:lemma': {
      summary: "Returns a verb's conjugation.",
      allowsGuests: true,
      response: conjugationSchema,
      errors: [NOT_FOUND],
    },
    'POST /glossary': {
      summary:
        'Translates many words at once. `readingsIn` in `core/src/glossary.ts` decodes the result.',
      request: glossary.glossaryRequestSchema,
      response: glossary.glossarySchema,
    },
    'GET /books/:id/glossary': {
      summary: "Lists the shards of a book's word translations, by their first words.",
      response: glossary.glossaryOutlineSchema,
      errors: BOOK_ERRORS,
    },
    'GET /books/:id/glossary/:index': {
      summary: 'Returns one shard.',
      request: catalog.chunkRequestSchema,
      response: glossary.glossarySchema,
      errors: [...BOOK_ERRORS, '409 stale-version'],
    },
  },
  Sync: {
    'GET /sync': {
      summary: 'Returns one page of the entries that changed after the revision `since`.',
      request: sync.syncRequestSchema,
      response: sync.syncPageSchema,
    },
    'GET /library': { summary: 'Lists the library.', response: librarySchema },
    'POST /library': {
      summary: 'Adds a catalog book, or undoes a removal.',
      request: sync.libraryRequestSchema,
      errors: [...CHANGE_ERRORS, ...BOOK_ERRORS],
    },
    'DELETE /library/:id': {
      summary: 'Removes a book, and keeps its saved words and position.',
      request: sync.libraryRequestSchema,
      errors: CHANGE_ERRORS,
    },
    'PUT /position': {
      summary: "Sets a book's reading position.",
      request: sync.positionRequestSchema,
      errors: [...CHANGE_ERRORS, ...BOOK_ERRORS],
    },
    'PUT /words/:id': {
      summary: 'Saves or edits the word whose lemma is `id`.',
      request: sync.putWordRequestSchema,
      errors: WORD_ERRORS,
    },
    'DELETE /words/:id': {
      summary: 'Deletes a word with its reviews.',
      request: sync.wordRequestSchema,
      errors: CHANGE_ERRORS,
    },
    'POST /reviews': {
      summary: 'Grades the word whose lemma is `savedWordId`.',
      request: sync.reviewRequestSchema,
      errors: WORD_ERRORS,
    },
    'DELETE /reviews/:id': {
      summary: 'Undoes a grade.',
      request: sync.undoReviewRequestSchema,
      errors: WORD_ERRORS,
    },
    'PUT /facts/:key': {
      summary: 'Sets a small JSON value, such as a known word. `null` removes it.',
      request: sync.factRequestSchema,
      errors: [...CHANGE_ERRORS, '422 too-many-facts'],
    },
  },
  Probes: {
    'GET /live': { summary: 'Succeeds while the process runs.', allowsGuests: true },
    'GET /health': {
      summary: 'Succeeds while the database is reachable.',
      allowsGuests: true,
      response: '`{"status":"ok"}`.',
    },
  },
};
