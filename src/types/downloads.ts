export const DOWNLOAD_PARTS = ['text', 'translations'] as const;
export type DownloadPart = (typeof DOWNLOAD_PARTS)[number];

export type DownloadState =
  | { status: 'absent' }
  /** For its turn, or for a connection. */
  | { status: 'waiting' }
  | { status: 'downloading'; percent: number }
  | { status: 'stored'; bytes: number }
  | { status: 'failed'; message: string };

export type Transfer = { signal: AbortSignal; onProgress(fraction: number): void };

/** One part of a book that the phone can keep. */
export type Downloadable = {
  /** Null unless it is whole. `current` is false once a newer version is known. */
  stored(bookId: string): Promise<{ bytes: number; current: boolean } | null>;
  download(bookId: string, transfer: Transfer): Promise<void>;
  remove(bookId: string): Promise<void>;
};
