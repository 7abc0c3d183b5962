import { signInGrantSchema, type SignInGrant } from '@glosa/core/auth';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Linking, type EmitterSubscription } from 'react-native';

import type { SignInBrowser } from '@/types/sign-in';

// `preferEphemeralSession` skips the iOS cookie-sharing prompt. `showInRecents` keeps the Android
// Custom Tab open while the user switches to a mail app for the sign-in code.
const BROWSER_OPTIONS = { preferEphemeralSession: true, showInRecents: true };

maybeCompleteAuthSession();

// Android reports a dismissal whenever the app becomes active, although the Custom Tab can still
// redirect. A request (its PKCE pair and `state`) is therefore reused until a redirect completes it.
let pendingRequest: AuthRequest | undefined;
let redirectSubscription: EmitterSubscription | undefined;

function completeRequest({ codeVerifier, redirectUri }: AuthRequest, code?: string): SignInGrant {
  pendingRequest = undefined;
  redirectSubscription?.remove();
  return signInGrantSchema.parse({ code, codeVerifier, redirectUri });
}

export const phoneSignInBrowser: SignInBrowser = {
  async authorize(authorizationEndpoint, onLateGrant) {
    redirectSubscription?.remove();
    pendingRequest ??= new AuthRequest({
      clientId: 'glosa',
      redirectUri: makeRedirectUri({ scheme: 'glosa', path: 'sign-in' }),
    });
    const request = pendingRequest;
    const result = await request.promptAsync({ authorizationEndpoint }, BROWSER_OPTIONS);
    if (result.type === 'error') throw result.error;
    if (result.type === 'success') return completeRequest(request, result.params.code);

    redirectSubscription = Linking.addEventListener('url', ({ url }) => {
      if (!url.startsWith(request.redirectUri)) return;
      const redirect = request.parseReturnUrl(url);
      if (redirect.type === 'success') onLateGrant(completeRequest(request, redirect.params.code));
    });
    return null;
  },
};
