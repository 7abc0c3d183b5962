import type { Clock } from '@glosa/core/time';

import type { Billing } from './billing';
import type { Documents } from './documents';
import type { Notifications } from './notifications';
import type { SignInBrowser } from './sign-in';
import type { Speech } from './speech';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that Glosa uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export type SecretStorage = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

/** Paths are relative and use "/". */
export type FileStorage = {
  read(path: string): Promise<string | null>;
  /** A reader never sees half a file. Creates the folders that it needs. */
  write(path: string, text: string): Promise<void>;
  /** The names of the files and folders directly in a folder. */
  list(folder: string): Promise<string[]>;
  removeFolder(folder: string): Promise<void>;
};

export type Sharing = {
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  removeSharedFiles(): void;
};

/** All that the app needs from where it runs. An entry point hands it to the root component. */
export type Device = {
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  signInBrowser: SignInBrowser;
  /** Null in a release built without a store. */
  billing: Billing | null;
  documents: Documents;
  notifications: Notifications;
  speech: Speech;
  sharing: Sharing;
  randomUuid(): string;
  /** An ISO 3166 country code. */
  region(): string | null;
  timeZone(): string;
  onNetworkChange(listener: (connected: boolean) => void): Unsubscribe;
  onResume(listener: () => void): Unsubscribe;
  /** For faults in Glosa itself. Being offline is not one. */
  reportError(error: unknown): void;
};
