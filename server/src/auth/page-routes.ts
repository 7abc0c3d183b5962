import { SIGN_IN_PATH, signInLinkSchema } from '@glosa/core/auth';
import express, { type IRouter, type Request, type RequestHandler } from 'express';

import type { ApiContext } from '../context';
import { findAttempt, type Client } from './attempts';
import { addressPage, BAD_LINK_PAGE, createCodePage, FAULT_PAGE } from './pages/forms';
import { sendPage, type Page } from './pages/page';
import { PROBLEMS } from './pages/problems';
import { checkCode, sendCode } from './sign-in';

const CODE_PATH = '/auth/code';

type Visit = { request: Request; client: Client; state: string; query: URLSearchParams };
type Step = (context: ApiContext, visit: Visit) => Promise<Page | { redirect: string }>;

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

const askForAddress: Step = async (context, { request, client, query }) => {
  if (request.method !== 'POST') return addressPage({ query, email: '' });
  const typed = textOf(request.body?.email);
  const sent = await sendCode(context, client, { typed, ip: request.ip ?? '' });
  if ('problem' in sent) return addressPage({ query, email: typed, ...sent });
  const resent = request.body.resent ? '&resent' : '';
  // The redirect lets a phone reload the page, on return from its mail app, without a new code.
  return { redirect: `${CODE_PATH}?${query}&attempt=${sent.key}${resent}` };
};

const askForCode: Step = async (context, { request, client, state, query }) => {
  const key = textOf(request.query.attempt);
  const attempt = await findAttempt(context, client, key);
  if (!attempt) return addressPage({ query, email: '', problem: PROBLEMS.lostAttempt });
  if (request.method !== 'POST')
    return createCodePage({ query, ...attempt, resent: 'resent' in request.query });

  const checked = await checkCode(context, { key, ...attempt }, textOf(request.body?.code));
  if ('problem' in checked) return createCodePage({ query, ...attempt, ...checked });
  return {
    redirect: `${client.redirectUri}?${new URLSearchParams({ code: checked.grant, state })}`,
  };
};

function serve(context: ApiContext, step: Step): RequestHandler {
  const { SIGN_IN_REDIRECTS } = context.settings;

  async function answer(request: Request) {
    const { data: link } = signInLinkSchema.safeParse(request.query);
    if (!link || !SIGN_IN_REDIRECTS.includes(link.redirect_uri)) return BAD_LINK_PAGE;
    const client = { codeChallenge: link.code_challenge, redirectUri: link.redirect_uri };
    return step(context, { request, client, state: link.state, query: new URLSearchParams(link) });
  }

  return async (request, response) => {
    const next = await answer(request).catch((error: unknown) => {
      context.logger.error({ err: error }, 'A sign-in page failed');
      return FAULT_PAGE;
    });
    if ('redirect' in next) response.redirect(303, next.redirect);
    else sendPage(response, next, SIGN_IN_REDIRECTS);
  };
}

export function signInPageRoutes(router: IRouter, context: ApiContext): void {
  const readForm = express.urlencoded({ limit: '16kb' });
  for (const [path, step] of Object.entries({
    [SIGN_IN_PATH]: askForAddress,
    [CODE_PATH]: askForCode,
  })) {
    router.get(path, serve(context, step));
    router.post(path, readForm, serve(context, step));
  }
}
