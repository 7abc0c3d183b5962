import { glossaryOutlineSchema, glossarySchema } from '@glosa/core/glossary';
import {
  LANGUAGES,
  SENTENCE_TIMEOUT_MS,
  sentenceAnswerSchema,
  WORD_TIMEOUT_MS,
  type SentenceRequest,
} from '@glosa/core/translate-api';
import { conjugationSchema, wordAnswerSchema } from '@glosa/core/translation';

import type { ApiClient } from './client';

export function fetchWord(api: ApiClient, text: string) {
  return api.request(wordAnswerSchema, {
    method: 'POST',
    url: '/translate',
    data: { text, kind: 'word', ...LANGUAGES },
    timeout: WORD_TIMEOUT_MS,
  });
}

export function fetchSentence(
  api: ApiClient,
  sentence: Omit<SentenceRequest, 'kind' | 'from' | 'to'>,
) {
  return api.request(sentenceAnswerSchema, {
    method: 'POST',
    url: '/translate',
    data: { ...sentence, kind: 'sentence', ...LANGUAGES },
    // The server gives up first, so that it never counts an answer that the phone has dropped.
    timeout: SENTENCE_TIMEOUT_MS + WORD_TIMEOUT_MS,
  });
}

export function fetchWords(api: ApiClient, words: string[]) {
  return api.request(glossarySchema, {
    method: 'POST',
    url: '/glossary',
    data: { words },
    timeout: WORD_TIMEOUT_MS,
  });
}

export function fetchConjugation(api: ApiClient, lemma: string) {
  return api.request(conjugationSchema, {
    url: `/conjugations/${encodeURIComponent(lemma)}`,
    timeout: WORD_TIMEOUT_MS,
  });
}

type BookRequest = { bookId: string; country: string | null; signal?: AbortSignal };

export function fetchGlossaryOutline(api: ApiClient, { bookId, country, signal }: BookRequest) {
  return api.request(glossaryOutlineSchema, {
    url: `/books/${bookId}/glossary`,
    params: { country },
    signal,
  });
}

export function fetchGlossaryShard(
  api: ApiClient,
  { bookId, country, signal }: BookRequest,
  { index, version }: { index: number; version: number },
) {
  return api.request(glossarySchema, {
    url: `/books/${bookId}/glossary/${index}`,
    params: { country, version },
    signal,
  });
}
