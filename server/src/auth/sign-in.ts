import { z } from 'zod';

import type { ApiContext } from '../context';
import { startAttempt, tryCode, type Client } from './attempts';
import { codeMail } from './pages/code-mail';
import { PROBLEMS, type Problem } from './pages/problems';
import {
  consumeQuota,
  getClientNetwork,
  refundAddressQuotas,
  resetAddressQuotas,
} from './rate-limits';

const SHORT_CODE_LENGTH = 6;
const LONG_CODE_LENGTH = 10;

const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254).regex(/@.+\./);
const mailFaultSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

/** Mails a code, and gives the key of the attempt that it opens. */
export async function sendCode(
  context: ApiContext,
  client: Client,
  { typed, ip }: { typed: string; ip: string },
): Promise<{ key: string } | { problem: Problem }> {
  const { db, mailer, logger } = context;
  const { data: email } = emailSchema.safeParse(typed.replace(/\s/g, '').toLowerCase());
  if (!email) return { problem: PROBLEMS.badAddress };

  const request = { email, network: getClientNetwork(ip) };
  const retryDelayMs =
    (await consumeQuota(db, 'codesPerClient', request)) ||
    (await consumeQuota(db, 'codesPerAddressAndClient', request)) ||
    (await consumeQuota(db, 'codesPerAddress', request));
  if (retryDelayMs) return { problem: PROBLEMS.tooMany(retryDelayMs) };

  // A longer code stops brute force without a lockout, which any third party could trigger.
  const needsLongCode = (await consumeQuota(db, 'shortCodesPerAddress', request)) > 0;
  const codeLength = needsLongCode ? LONG_CODE_LENGTH : SHORT_CODE_LENGTH;
  const { key, code } = await startAttempt(context, client, { email, codeLength });
  try {
    await mailer.send(codeMail(email, code));
    return { key };
  } catch (error) {
    // A mail server's message can quote the address, so only its codes are logged.
    logger.error({ smtp: mailFaultSchema.safeParse(error).data }, 'A sign-in code was not sent');
    await refundAddressQuotas(db, request);
    return { problem: PROBLEMS.mailDown };
  }
}

/** Gives the one-time grant that the app exchanges for a session. */
export async function checkCode(
  context: ApiContext,
  { key, email, codeLength }: { key: string; email: string; codeLength: number },
  typed: string,
): Promise<{ grant: string } | { problem: Problem }> {
  const code = typed.normalize('NFKC').replace(/\D/g, '');
  if (code.length !== codeLength) return { problem: PROBLEMS.incompleteCode(codeLength) };

  const { grant, triesLeft } = await tryCode(context, key, code);
  if (!grant) return { problem: triesLeft ? PROBLEMS.wrongCode(triesLeft) : PROBLEMS.deadCode };
  await resetAddressQuotas(context.db, email);
  return { grant };
}
