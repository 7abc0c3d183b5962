import { signInGrantSchema } from '@glosa/core/auth';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import type { SignInBrowser } from '@/types/sign-in';

maybeCompleteAuthSession();

export const phoneSignInBrowser: SignInBrowser = {
  async authorize(authorizationEndpoint) {
    const redirectUri = makeRedirectUri({ scheme: 'glosa', path: 'sign-in' });
    // The request makes the PKCE pair and the state, and checks the state that comes back.
    const request = new AuthRequest({ clientId: 'glosa', redirectUri });
    const result = await request.promptAsync(
      { authorizationEndpoint },
      // The page needs no cookie, so iOS need not ask to share them. On Android it must stay
      // open while the reader fetches the code from their mail app.
      { preferEphemeralSession: true, showInRecents: true },
    );
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success') return null;
    const { codeVerifier } = request;
    return signInGrantSchema.parse({ code: result.params.code, codeVerifier, redirectUri });
  },
};
