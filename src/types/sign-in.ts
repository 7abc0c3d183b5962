export type SignInBrowser = Record<string, never>;
