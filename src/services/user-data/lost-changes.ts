import type { Change } from '@glosa/core/sync/changes';
import { importEntry } from '@glosa/core/sync/library-rules';
import type { SyncPage } from '@glosa/core/sync/requests';

import type { LocalData } from './local-data';

/** Queues whatever this phone has that a restored server lacks. `pages` hold all the server has. */
export async function queueLostChanges(data: LocalData, pages: SyncPage[]): Promise<void> {
  const books = pages.flatMap((page) => page.library);
  const lost: Change[] = [
    ...(await data.library.missingFrom(books)),
    ...(await data.positions.missingFrom(pages.flatMap((page) => page.positions))),
    ...(await data.words.missingFrom(pages.flatMap((page) => page.words))),
    ...(await data.facts.missingFrom(pages.flatMap((page) => page.facts))),
  ];

  // The phone keeps no EPUB, so only the reader can import such a book again.
  const lostImports = lost
    .flatMap((change) => (change.kind === 'add-book' ? change.item : []))
    .filter(({ id, source }) => source === 'import' && !books.some((book) => book.id === id));
  await data.decide(() =>
    data.library.receive(
      lostImports.map((item) => importEntry({ ...item, status: 'failed', failureReason: 'lost' })),
    ),
  );
  await data.requeue(lost.filter(({ key }) => !lostImports.some(({ id }) => id === key)));
}
