import { randomUUID } from 'node:crypto';

import { createTestClock } from './clock';

function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (news?) => [...listeners].forEach((listener) => listener(news)),
  };
}

/** Store this in `disk` in place of a value to make reading it throw. */
export const UNREADABLE = Symbol('unreadable');

function readValue(map, key) {
  if (map.get(key) === UNREADABLE) throw new Error(`I/O error while reading "${key}"`);
  return map.get(key) ?? null;
}

/** Returns a copy of `disk` as plain objects, for `createMemoryDevice`'s `snapshot` option. */
export function takeSnapshot({ rows, files, secrets }) {
  return {
    rows: Object.fromEntries(rows),
    files: Object.fromEntries(files),
    secrets: Object.fromEntries(secrets),
  };
}

function createDisk({ rows = {}, files = {}, secrets = {} }) {
  const toMap = (values) => new Map(Object.entries(values));
  return { rows: toMap(rows), files: toMap(files), secrets: toMap(secrets), full: false };
}

function memoryStorage(rows, write) {
  return {
    getItem: async (key) => readValue(rows, key),
    setItem: async (key, value) => write(rows, key, value),
    multiGet: async (keys) => keys.map((key) => [key, readValue(rows, key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => write(rows, key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
}

function memoryFiles(files, write) {
  const under = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    read: async (path) => readValue(files, path),
    write: async (path, text) => write(files, path, text),
    list: async (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    removeFolder: async (folder) => under(folder).forEach((path) => files.delete(path)),
  };
}

/**
 * A whole phone in memory. Starting the services on it again is a restart. A test can also read
 * and damage its `disk`, set `disk.full` or `disk.onWrite`, and see its
 * `errors`, `notices`, `spoken` and `shared`.
 */
export function createMemoryDevice({ snapshot = {}, ...overrides } = {}) {
  const disk = createDisk(snapshot);
  const [errors, notices, spoken, shared] = [[], [], [], []];
  const network = createListeners();
  const resumes = createListeners();

  function write(map, key, value) {
    if (disk.full) throw new Error('database or disk is full');
    map.set(key, value);
    disk.onWrite?.();
  }

  return {
    ...{ disk, errors, notices, spoken, shared },
    setConnected: network.tell,
    resume: resumes.tell,

    // axios opens no socket for this scheme, so a phone that is given no server is offline.
    apiUrl: 'offline://',
    clock: createTestClock(),
    storage: memoryStorage(disk.rows, write),
    files: memoryFiles(disk.files, write),
    secrets: {
      get: async (key) => readValue(disk.secrets, key),
      set: async (key, value) => write(disk.secrets, key, value),
      remove: async (key) => void disk.secrets.delete(key),
    },
    signInBrowser: { authorize: async () => null },
    billing: null,
    documents: { pickEpub: async () => null },
    notifications: {
      isAllowed: async () => true,
      requestPermission: async () => true,
      openSettings: async () => {},
      show: async (notice) => void notices.push(notice),
      setDailyReminder: async () => {},
    },
    speech: {
      async speak(text) {
        spoken.push(text);
        return 'done';
      },
      stop() {},
    },
    sharing: {
      shareFile: async (file) => void shared.push(file),
      removeSharedFiles: () => void shared.splice(0),
    },
    randomUuid: randomUUID,
    region: () => 'US',
    timeZone: () => 'America/New_York',
    onNetworkChange: network.add,
    onResume: resumes.add,
    reportError: (error) => void errors.push(error),
    ...overrides,
  };
}
