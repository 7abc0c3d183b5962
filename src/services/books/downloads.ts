import type { LibraryItem } from '@glosa/core/library';

import { storedDownloadChoices, type DownloadChoice } from '@/db/download-choices';
import type { Downloadable, DownloadPart } from '@/types/downloads';

import type { AccountContext } from '../context';
import type { Translations } from '../translations/translations';
import type { UserData } from '../user-data/user-data';
import type { Books } from './books';
import { createDownloadQueue } from './download-queue';

/** A removed book's files outlast the offer to undo. */
const CLEAN_UP_DELAY_MS = 15_000;
/** Typical of catalog books. It gives an estimate before the download. */
const TEXT_BYTES_PER_WORD = 19;
const DEFAULT_CHOICE: DownloadChoice = { text: true, translations: false };

type Parts = Pick<UserData, 'library'> & { books: Books; translations: Translations };

function wordTranslations({ books, translations: { glossaries } }: Parts): Downloadable {
  return {
    async stored(id) {
      const glossary = await glossaries.stored(id);
      if (!glossary) return null;
      return {
        bytes: glossary.bytes,
        current: glossary.contentVersion >= (await books.versionInUse(id)),
      };
    },
    download: async (id, transfer) =>
      glossaries.download(await books.latestOutline(id, transfer.signal), transfer),
    remove: glossaries.remove,
  };
}

/** Keeps on the phone those parts of the library's books that the reader wants there. */
export function createDownloads({ storage, device, onClose }: AccountContext, parts: Parts) {
  const { library, books, translations } = parts;
  const queues = {
    text: createDownloadQueue(books.text),
    translations: createDownloadQueue(wordTranslations(parts)),
  };
  const record = storedDownloadChoices(storage);
  const loadedChoices = record.read().then(
    (entries) => new Map(entries),
    () => new Map<string, DownloadChoice>(),
  );
  const saveChoices = async () => record.write([...(await loadedChoices)]);
  let libraryIds = new Set<string>();
  const isInLibrary = (id: string) => libraryIds.has(id);
  let cleanUpTimer: ReturnType<typeof setTimeout> | undefined;

  async function ensure(id: string, part: DownloadPart): Promise<void> {
    const choice = (await loadedChoices).get(id);
    if (choice) await queues[part].ensure(id, choice[part]);
  }

  async function keepUp(id: string): Promise<void> {
    await Promise.all([ensure(id, 'text'), ensure(id, 'translations')]);
    // A newer text needs newer translations.
    if (queues.translations.state(id).get().status === 'stored') await ensure(id, 'translations');
  }

  const resume = () => libraryIds.forEach((id) => void keepUp(id));

  async function cleanUp(): Promise<void> {
    const choices = await loadedChoices;
    const removed = [...choices.keys()].filter((id) => !isInLibrary(id));
    for (const id of removed) choices.delete(id);
    await Promise.all(
      removed.flatMap((id) => [
        queues.text.discard(id),
        queues.translations.discard(id),
        books.covers.remove(id),
      ]),
    );
    if (removed.length > 0) await saveChoices();
    await books.trimSamples(isInLibrary);
  }

  async function welcome(items: LibraryItem[]): Promise<void> {
    const choices = await loadedChoices;
    const unseen = items.filter(({ id }) => !choices.has(id));
    for (const { id, coverUrl } of unseen) {
      choices.set(id, DEFAULT_CHOICE);
      if (coverUrl) void books.covers.load(id, coverUrl);
    }
    for (const { id } of items) void keepUp(id);
    // The download itself reports a full phone.
    if (unseen.length > 0) await saveChoices().catch(() => {});
  }

  function followLibrary(): void {
    const ready = library.items.get().filter(({ status }) => status === 'ready');
    void welcome(ready.filter(({ id }) => !isInLibrary(id)));
    libraryIds = new Set(ready.map(({ id }) => id));
    clearTimeout(cleanUpTimer);
    cleanUpTimer = setTimeout(() => cleanUp().catch(device.reportError), CLEAN_UP_DELAY_MS);
  }

  async function choose(id: string, part: DownloadPart, wanted: boolean): Promise<void> {
    const choices = await loadedChoices;
    choices.set(id, { ...DEFAULT_CHOICE, ...choices.get(id), [part]: wanted });
    if (wanted) void ensure(id, part);
    const removal = wanted ? Promise.resolve() : queues[part].discard(id);
    // On a full phone, it takes the removal to make room for the choice.
    await saveChoices().catch(() => removal.then(saveChoices));
    await removal;
  }

  followLibrary();
  onClose(library.items.subscribe(followLibrary));
  onClose(books.flaws.subscribe(resume));
  onClose(device.onResume(resume));
  onClose(device.onNetworkChange((connected) => connected && resume()));
  onClose(queues.text.close);
  onClose(queues.translations.close);
  onClose(() => clearTimeout(cleanUpTimer));

  return {
    state: (id: string, part: DownloadPart) => queues[part].state(id),
    start: (id: string, part: DownloadPart) => choose(id, part, true),
    /** Cancels or deletes, and the part stays off this phone until it is started again. */
    discard: (id: string, part: DownloadPart) => choose(id, part, false),

    /** About how much room a part will take. Undefined when the server cannot be asked. */
    estimate: async (
      { id, wordCount }: LibraryItem,
      part: DownloadPart,
    ): Promise<number | undefined> =>
      part === 'text'
        ? wordCount * TEXT_BYTES_PER_WORD
        : books
            .outline(id)
            .then(translations.glossaries.size)
            .catch(() => undefined),
  };
}
