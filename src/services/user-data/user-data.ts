import type { ReadingPosition } from '@glosa/core/library';
import type { FactValue } from '@glosa/core/sync/changes';

import type { AccountContext } from '../context';
import { createLibrary } from './library';
import { openLocalData } from './local-data';
import { startSync } from './sync';
import { createWords } from './words';

/** Every change is stored before its promise resolves. One that cannot be stored rejects. */
export async function openUserData(context: AccountContext) {
  const data = await openLocalData(context);
  const words = createWords(context, data);
  return {
    library: createLibrary(data),
    words,
    positions: {
      all: data.positions.all,
      save: ({ libraryItemId, ...position }: Omit<ReadingPosition, 'updatedAt'>) =>
        data.record({ kind: 'set-position', key: libraryItemId, position }),
    },
    facts: {
      all: data.facts.all,
      loaded: data.facts.loaded,
      load: data.facts.load,
      /** Null removes the fact. */
      set: (key: string, value: FactValue) => data.record({ kind: 'set-fact', key, value }),
    },
    sync: startSync(context, data, words),
  };
}

export type UserData = Awaited<ReturnType<typeof openUserData>>;
