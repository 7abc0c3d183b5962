import { createHash, randomBytes } from 'node:crypto';

import { createCaller } from './test-api';

/** Walks the server's sign-in pages as a browser would. `mails` is where the code arrives. */
export function openSignIn({ url, mails }, link = {}) {
  const call = createCaller(url);
  const codeVerifier = randomBytes(32).toString('base64url');
  const redirectUri = 'glosa://sign-in';
  const start = `/auth/sign-in?${new URLSearchParams({
    redirect_uri: redirectUri,
    state: 'a state & more',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...link,
  })}`;

  const grantOf = (answer) => {
    const code = new URL(answer.headers.get('location')).searchParams.get('code');
    return { code, codeVerifier, redirectUri };
  };

  async function ask(email, headers?) {
    const answer = await call('POST', start, new URLSearchParams({ email }), headers);
    const path = answer.headers.get('location');
    return {
      ...answer,
      path,
      code: mails.at(-1)?.text.match(/\d{6,}/)[0],
      enter: (code, caller = call) => caller('POST', path, new URLSearchParams({ code })),
    };
  }

  return {
    ask,
    grantOf,
    show: () => call('GET', start),
    async grantFor(email) {
      const { code, enter } = await ask(email);
      return grantOf(await enter(code));
    },
  };
}
