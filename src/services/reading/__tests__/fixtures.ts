import { DEFAULT_READER_SETTINGS } from '@glosa/core/reader-settings';
import { onTestFinished, vi } from 'vitest';

import { createStore } from '@/stores/store';

import { sampleFormat } from '../../layout/__tests__/sample-book';
import { createReading } from '../reading';

/** A fake account that serves `book`. `syncPosition` simulates a position synced from another device. */
export function createFakeAccount(book, { mode = 'signed-in', atSentence = undefined } = {}) {
  const positions = createStore(new Map());
  const setPosition = (position) => positions.set(new Map([['libro', position]]));
  const syncPosition = (index) => setPosition({ sentenceId: book.sentences[index].id, offset: 0 });
  if (atSentence !== undefined) syncPosition(atSentence);
  return {
    mode,
    syncPosition,
    getStoredPosition: () => positions.get().get('libro'),
    positions: { all: positions, save: vi.fn(async (position) => setPosition(position)) },
    books: {
      outline: vi.fn(async () => book.outline),
      chunk: vi.fn(async (_, index) => book.chunks[index]),
    },
    translations: { warm() {}, peek: vi.fn(), gloss: vi.fn() },
    catalog: { refresh() {}, listing: createStore({ books: [{ id: 'libro' }] }) },
    library: { items: createStore([]), add: vi.fn() },
    sync: { now: vi.fn() },
    tutor: { noteLookUp: vi.fn(async () => {}), notePage: vi.fn(async () => {}) },
  };
}

export async function openReading(
  account,
  { place = undefined, fontSize = 20, speech = undefined } = {},
) {
  const services = {
    account: createStore(account),
    appearance: { settings: createStore(DEFAULT_READER_SETTINGS) },
    online: createStore(true),
    device: { reportError: vi.fn(), clock: Date, speech },
  };
  const reading = createReading(services, { bookId: 'libro', place });
  const closeBook = reading.start();
  onTestFinished(closeBook);
  await reading.session.setFormat(sampleFormat({ fontSize }));
  const getPage = () => reading.session.state.get().view.page;
  return { ...services, ...reading, getPage, closeBook };
}
