export type Documents = Record<string, never>;
