import { MINUTE_MS, HOUR_MS } from '@glosa/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { dumpRows } from '../../../../test/support/dump';
import { openSignIn } from '../../../../test/support/sign-in';
import { createCaller, startTestApi } from '../../../../test/support/test-api';
import { startApi } from '../../api';
import { openDatabase } from '../../db/database';

const EMAIL = 'ana@glosa.example';

let api;
let secondApi;
beforeAll(async () => {
  api = await startTestApi();
  secondApi = await startApi({ ...api.context, db: await openDatabase(api.settings) });
});
beforeEach(() => api.db.sequelize.query('TRUNCATE rate_limits'));
afterAll(async () => {
  await secondApi.stop();
  await api.stop();
});

const secondUrl = () => `http://127.0.0.1:${secondApi.port}`;
const eitherUrl = (index) => (index % 2 ? api.url : secondUrl());
const atOnce = (times, act) => Promise.all(Array.from({ length: times }, (_, index) => act(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const exchange = (grant) => api.guest('POST', '/auth/session', grant);

test('signs in by a mailed code, whatever spaces and capitals are typed', async () => {
  const flow = openSignIn(api);
  const { code, enter } = await flow.ask('  Ana @Glosa.Example ');
  expect(api.mails.at(-1)).toMatchObject({ to: EMAIL, html: expect.stringContaining(code) });

  const answer = await enter(` ${code.slice(0, 3)} ${code.slice(3)} `);
  expect(answer.headers.get('location')).toMatch(
    /^glosa:\/\/sign-in\?code=.+&state=a\+state\+%26\+more$/,
  );
  const { body } = await exchange(flow.grantOf(answer));
  expect(body.user).toMatchObject({ authSubject: EMAIL, isPremium: false });
  expect((await createCaller(api.url, body.token)('GET', '/account')).body).toEqual(body.user);

  const again = await exchange(await openSignIn(api).grantFor(EMAIL));
  expect(again.body.user.id).toBe(body.user.id);
});

test('stores no code, key, grant or token as it is', async () => {
  const flow = openSignIn(api);
  const { code, path, enter } = await flow.ask(EMAIL);
  const grant = flow.grantOf(await enter(code));
  const before = await dumpRows(api.db);
  const { token } = (await exchange(grant)).body;
  const stored = [...before, ...(await dumpRows(api.db))].join('\n');

  for (const secret of [`,${code},`, path.split('attempt=')[1], grant.code, token]) {
    expect(stored).not.toContain(secret);
  }
});

describe('the page', () => {
  test.each([
    { redirect_uri: 'https://elsewhere.example/sign-in' },
    { redirect_uri: 'glosa://sign-in/../other' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { state: '' },
  ])('refuses a link with %o', async (link) => {
    const flow = openSignIn(api, link);
    const sent = api.mails.length;
    expect((await flow.show()).status).toBe(400);
    expect((await flow.ask(EMAIL)).status).toBe(400);
    expect(api.mails).toHaveLength(sent);
  });

  test('may return to the app, on plain http too', async () => {
    const policy = (await openSignIn(api).show()).headers.get('content-security-policy');
    expect(policy).toContain("form-action 'self' glosa:");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  test.each([
    '',
    'ana',
    'ana@glosa',
    'a@b.example,c@d.example',
    'a\0@b.example',
    '"><b>@b.example',
  ])('asks again after the address %j, and shows it as text', async (typed) => {
    const { status, body } = await openSignIn(api).ask(typed);
    expect(status).toBe(400);
    expect(body).toContain('Enter a whole address');
    expect(body).not.toContain('<b>');
  });

  test('explains a mail outage, keeps the address, and does not count the tries', async () => {
    const flow = openSignIn(api);
    const outage = vi.spyOn(api.mailer, 'send').mockRejectedValue(new Error('down'));
    const log = vi.spyOn(api.logger, 'error').mockReturnValue();
    for (let tries = 0; tries < 6; tries++) {
      const { status, body } = await flow.ask(EMAIL);
      expect(status).toBe(503);
      expect(body).toMatch(/value="ana@glosa.example".*couldn’t send the e-mail/s);
    }
    outage.mockRestore();
    log.mockRestore();
    expect((await exchange(await flow.grantFor(EMAIL))).status).toBe(200);
  });
});

describe('a code', () => {
  test('works once, even when entered on two servers at the same moment', async () => {
    const { code, enter } = await openSignIn(api).ask(EMAIL);
    const answers = await atOnce(4, (index) => enter(code, createCaller(eitherUrl(index))));
    expect(countOf(answers, 303)).toBe(1);
  });

  test('allows five tries in all', async () => {
    const { code, enter } = await openSignIn(api).ask(EMAIL);
    const answers = await atOnce(12, (index) =>
      enter(otherThan(code), createCaller(eitherUrl(index))),
    );
    expect(answers.filter(({ body }) => body.includes(' left.'))).toHaveLength(4);
    expect((await enter(code)).body).toContain('no longer works');
  });

  test('expires after ten minutes, and its row is later removed', async () => {
    const { code, enter } = await openSignIn(api).ask(EMAIL);
    api.clock.advance(10 * MINUTE_MS);
    expect((await enter(code)).body).toContain('no longer works');

    api.clock.advance(2 * HOUR_MS);
    await openSignIn(api).ask('other@glosa.example');
    expect(await api.db.SignInAttempt.count()).toBe(1);
    expect((await enter(code)).body).toContain('has expired');
  });

  test('is mailed to one address five times at most for one client, across servers', async () => {
    const answers = await atOnce(9, (index) =>
      openSignIn({ ...api, url: eitherUrl(index) }).ask(EMAIL),
    );
    expect([countOf(answers, 303), countOf(answers, 429)]).toEqual([5, 4]);
    expect((await openSignIn(api).ask(EMAIL)).body).toContain('Try again in 15 minutes');
  });

  test('is mailed for one client sixty times at most, whatever it calls itself', async () => {
    const answers = await atOnce(62, (index) =>
      openSignIn(api).ask(`${index}@glosa.example`, { 'x-forwarded-for': `192.0.2.${index}` }),
    );
    expect(countOf(answers, 429)).toBe(2);
  });
});

describe('a grant', () => {
  test('opens one session', async () => {
    const grant = await openSignIn(api).grantFor(EMAIL);
    expect(countOf(await atOnce(5, () => exchange(grant)), 200)).toBe(1);
  });

  test.each([{ codeVerifier: 'x'.repeat(43) }, { redirectUri: 'glosa://other' }])(
    'is used up by %o',
    async (wrong) => {
      const grant = await openSignIn(api).grantFor(EMAIL);
      expect((await exchange({ ...grant, ...wrong })).body.code).toBe('invalid-grant');
      expect((await exchange(grant)).body.code).toBe('invalid-grant');
    },
  );

  test('expires after two minutes', async () => {
    const grant = await openSignIn(api).grantFor(EMAIL);
    api.clock.advance(2 * MINUTE_MS);
    expect((await exchange(grant)).body.code).toBe('invalid-grant');
  });

  test('from two phones at once makes one account', async () => {
    const email = 'new@glosa.example';
    const grants = [await openSignIn(api).grantFor(email), await openSignIn(api).grantFor(email)];
    const [first, second] = await Promise.all(grants.map(exchange));
    expect(first.body.user.id).toBe(second.body.user.id);
  });
});
