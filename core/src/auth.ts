import { z } from 'zod';

import { userSchema } from './account';

/** The server's page at which sign-in starts. */
export const SIGN_IN_PATH = '/auth/sign-in';

/** The query that the app opens the sign-in page with. */
export const signInLinkSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,256}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

/** The body of POST /auth/session: what the sign-in page gave, with its PKCE verifier. */
export const signInGrantSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.string().max(2000),
});
export type SignInGrant = z.infer<typeof signInGrantSchema>;

export const newSessionSchema = z.object({ token: z.string(), user: userSchema });
export type NewSession = z.infer<typeof newSessionSchema>;
