import { SIGN_IN_PATH } from '@glosa/core/auth';
import escape from 'escape-html';

import { CODE_MINUTES } from '../attempts';
import type { Page } from './page';
import type { Problem } from './problems';

/** `query` carries the app's request from page to page. */
type Form = { query: URLSearchParams; email: string; problem?: Problem };

function field(name: string, label: string, attributes: string, problem?: Problem): string {
  const invalid = problem ? 'aria-invalid="true" aria-describedby="problem"' : '';
  return `
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required autofocus ${attributes} ${invalid}>
    ${problem ? `<p id="problem" role="alert">${problem.message}</p>` : ''}`;
}

const startOf = (query: URLSearchParams) => escape(`${SIGN_IN_PATH}?${query}`);

export function addressPage({ query, email, problem }: Form): Page {
  const attributes = `type="email" autocomplete="email" autocapitalize="none" spellcheck="false" value="${escape(email)}"`;
  return {
    title: 'Sign in or join',
    status: problem?.status,
    body: `
      <p>We’ll e-mail you a code, so there’s no password to remember.</p>
      <form method="post" action="${startOf(query)}" novalidate>
        ${field('email', 'E-mail address', attributes, problem)}
        <button class="primary">Send me a code</button>
      </form>
      <p><small>Your address is used only to sign you in.</small></p>`,
  };
}

type CodeForm = Form & { codeLength: number; resent?: boolean };

export function createCodePage({ query, email, codeLength, problem, resent }: CodeForm): Page {
  return {
    title: resent ? 'A new code is on its way' : 'Check your e-mail',
    status: problem?.status,
    body: `
      <p>We sent a ${codeLength}-digit code to <strong>${escape(email)}</strong>. It works for ${CODE_MINUTES} minutes.</p>
      <form method="post" novalidate>
        ${field('code', 'Code', 'inputmode="numeric" autocomplete="one-time-code"', problem)}
        <button class="primary">Sign in</button>
      </form>
      <form method="post" action="${startOf(query)}">
        <input type="hidden" name="email" value="${escape(email)}">
        <input type="hidden" name="resent" value="yes">
        <button>Send a new code</button>
      </form>
      <a href="${startOf(query)}">Use another address</a>`,
  };
}

export const BAD_LINK_PAGE: Page = {
  title: 'This link doesn’t work',
  status: 400,
  body: '<p>Close this page, and start signing in again from the Glosa app.</p>',
};

export const FAULT_PAGE: Page = {
  title: 'Something went wrong',
  status: 500,
  body: '<p>We couldn’t sign you in just now.</p><a class="primary" href="">Try again</a>',
};
