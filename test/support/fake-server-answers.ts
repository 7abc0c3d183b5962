import { deletionQuerySchema, deletionStatusSchema, userSchema } from '@glosa/core/account';
import { newSessionSchema, signInGrantSchema } from '@glosa/core/auth';
import { catalogSchema, countryQuerySchema } from '@glosa/core/catalog';
import { catalogItem, libraryItemSchema, librarySchema } from '@glosa/core/library';
import { premiumStatusSchema } from '@glosa/core/premium';
import * as sync from '@glosa/core/sync/requests';
import { sentenceAnswerSchema, translateRequestSchema } from '@glosa/core/translate-api';
import { toWordAnswer, wordAnswerSchema } from '@glosa/core/translation';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

export const FAKE_SESSION = {
  token: 'token-of-the-fake-server',
  user: {
    id: '5f0c1c0e-8f6b-4c55-9d3e-0b7a1d2c3e4f',
    authSubject: 'reader@glosa.example',
    createdAt: LONG_AGO,
    country: 'US',
    isPremium: false,
    premiumExpiresAt: null,
    reminderTime: null,
  },
};

export const FAKE_BOOK = {
  id: 'la-casa',
  title: 'La casa',
  author: 'Anónimo',
  description: 'A book that only the fake server has.',
  level: 'A2',
  kind: 'story',
  edition: 'retelling',
  firstPublished: null,
  wordCount: 600,
  chapterCount: 1,
  bandCounts: [600],
  countries: ['US'],
  coverUrl: '/covers/la-casa.svg',
  contentVersion: 1,
};

const IMPORT = {
  ...catalogItem({ ...FAKE_BOOK, id: 'mi-libro', title: 'Mi libro' }, LONG_AGO),
  source: 'import',
  catalogBookId: null,
  status: 'processing',
};

const TRANSLATIONS = new Map([
  ['casa', 'house'],
  ['gato', 'cat'],
  ['El gato duerme.', 'The cat is asleep.'],
]);

function translate({ text, kind }) {
  const translated = TRANSLATIONS.get(text);
  if (kind === 'sentence') {
    const rest = { lemma: null, pos: null, alternatives: [], truncated: false, allowance: null };
    return { translated: translated ?? `English for: ${text}`, engine: 'canned', ...rest };
  }
  const senses = [{ id: '1', meaning: translated, gloss: translated }];
  const reading = { lemma: text, pos: 'noun', form: '', explanation: '', gender: null, band: 0 };
  return toWordAnswer(text, translated ? [{ ...reading, senses }] : []);
}

const nothingNew = () => ({
  ...{ revision: 0, more: false, library: [], positions: [], words: [], facts: [] },
  serverTime: new Date().toISOString(),
  lastChangeAt: LONG_AGO,
  epoch: 'first',
  account: FAKE_SESSION.user,
});

/** `takes` checks the request, and `gives` the `answer`. A route with no answer replies 204. */
export const FAKE_ROUTES = {
  'POST /auth/session': {
    takes: signInGrantSchema,
    gives: newSessionSchema,
    answer: () => FAKE_SESSION,
  },
  'DELETE /auth/session': {},
  'PATCH /account': { gives: userSchema, answer: () => FAKE_SESSION.user },
  'DELETE /account': {},
  'GET /account/deleted': {
    takes: deletionQuerySchema,
    gives: deletionStatusSchema,
    answer: () => ({ deleted: false }),
  },
  'POST /entitlement': { gives: premiumStatusSchema, answer: () => FAKE_SESSION.user },
  'GET /catalog': {
    takes: countryQuerySchema,
    gives: catalogSchema,
    answer: () => ({ books: [FAKE_BOOK], filling: false }),
  },
  'GET /library': { gives: librarySchema, answer: () => ({ items: [] }) },
  'POST /library': { takes: sync.libraryRequestSchema },
  'DELETE /library/:id': { takes: sync.libraryRequestSchema },
  'POST /imports': { gives: libraryItemSchema, answer: () => IMPORT },
  'PUT /position': { takes: sync.positionRequestSchema },
  'PUT /words/:id': { takes: sync.putWordRequestSchema },
  'DELETE /words/:id': { takes: sync.wordRequestSchema },
  'POST /reviews': { takes: sync.reviewRequestSchema },
  'DELETE /reviews/:id': { takes: sync.undoReviewRequestSchema },
  'PUT /facts/:key': { takes: sync.factRequestSchema },
  'GET /sync': { takes: sync.syncRequestSchema, gives: sync.syncPageSchema, answer: nothingNew },
  'POST /translate': {
    takes: translateRequestSchema,
    gives: wordAnswerSchema.or(sentenceAnswerSchema),
    answer: translate,
  },
};
