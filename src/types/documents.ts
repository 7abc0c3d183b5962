export type UploadOptions = {
  url: string;
  headers: Record<string, string>;
  /** The multipart field that holds the file. */
  field: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
};

export type PickedDocument = {
  name: string;
  size: number;
  /** Resolves to any answer, a refusal included. Rejects when none came. */
  upload(options: UploadOptions): Promise<{ status: number; body: string }>;
  /** Deletes the app's copy of the file. */
  release(): void;
};

export type Documents = {
  /** Null when the reader closes the picker. */
  pickEpub(): Promise<PickedDocument | null>;
};
