import type { SignInGrant } from '@glosa/core/auth';

export type SignInBrowser = {
  /** Shows the sign-in page at this address. Null when the reader closes it. */
  authorize(pageUrl: string): Promise<SignInGrant | null>;
};
