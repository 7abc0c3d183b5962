import { z } from 'zod';

import type { ApiContext } from '../context';
import { CODE_DIGITS, startAttempt, tryCode, type Client } from './attempts';
import { codeMail } from './pages/code-mail';
import { PROBLEMS, type Problem } from './pages/problems';
import { countUse, forgetAddress, uncountUse } from './rate-limits';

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

  const wait =
    (await countUse(db, 'codesPerClient', ip)) || (await countUse(db, 'codesPerAddress', email));
  if (wait) return { problem: PROBLEMS.tooMany(wait) };

  const { key, code } = await startAttempt(context, client, email);
  try {
    await mailer.send(codeMail(email, code));
    return { key };
  } catch (error) {
    // A mail server's message can quote the address, so only its codes are logged.
    logger.error({ smtp: mailFaultSchema.safeParse(error).data }, 'A sign-in code was not sent');
    await uncountUse(db, 'codesPerAddress', email);
    return { problem: PROBLEMS.mailDown };
  }
}

/** Gives the one-time grant that the app exchanges for a session. */
export async function checkCode(
  context: ApiContext,
  { key, email }: { key: string; email: string },
  typed: string,
): Promise<{ grant: string } | { problem: Problem }> {
  const code = typed.normalize('NFKC').replace(/\D/g, '');
  if (code.length !== CODE_DIGITS) return { problem: PROBLEMS.incompleteCode };

  const wait = await countUse(context.db, 'triesPerAddress', email);
  if (wait) return { problem: PROBLEMS.tooMany(wait) };

  const { grant, triesLeft } = await tryCode(context, key, code);
  if (!grant) return { problem: triesLeft ? PROBLEMS.wrongCode(triesLeft) : PROBLEMS.deadCode };
  await forgetAddress(context.db, email);
  return { grant };
}
