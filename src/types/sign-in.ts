import type { SignInGrant } from '@glosa/core/auth';

export type SignInBrowser = {
  /**
   * Opens the sign-in page at `pageUrl`. Resolves to null when the browser reports a dismissal.
   * Android can deliver the redirect after that, in which case `onLateGrant` receives the grant.
   */
  authorize(
    pageUrl: string,
    onLateGrant: (grant: SignInGrant) => void,
  ): Promise<SignInGrant | null>;
};
