import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { StartupError } from './startup-error';

const fromRoot = (file: string) => fileURLToPath(new URL(`../../${file}`, import.meta.url));
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

/** What the commands that need no database read. `.env.example` explains each setting. */
export const contentSettingsSchema = z.object({
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CONTENT_MIRROR: z.string().optional(),
  CONTENT_CACHE: z.string().default(fromRoot('.cache/content')),
  CONTENT_DOWNLOADS: z.stringbool().default(true),
});
export type ContentSettings = z.infer<typeof contentSettingsSchema>;

export const workerSettingsSchema = contentSettingsSchema.extend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL: z.coerce.number().int().min(2).default(10),
  CATALOG_BOOKS: list.optional(),
  ANALYSIS_THREADS: z.coerce
    .number()
    .int()
    .min(0)
    .max(16)
    .default(Math.max(0, Math.min(3, availableParallelism() - 2))),
});
export type WorkerSettings = z.infer<typeof workerSettingsSchema>;

export const apiSettingsSchema = workerSettingsSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGN_IN_REDIRECTS: list.pipe(z.array(z.url())).default(['glosa://sign-in']),
  BROWSER_ORIGINS: list.default([]),
});
export type ApiSettings = z.infer<typeof apiSettingsSchema>;

type Environment = Record<string, string | undefined>;

/** The process's variables over those of the `.env` file. An empty one counts as unset. */
export function readEnvironment(): Environment {
  if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseSettings<T>(schema: z.ZodType<T>, environment = readEnvironment()): T {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const names = [...new Set(result.error.issues.map((issue) => String(issue.path[0])))];
  throw new StartupError(`Set ${names.join(' and ')} to a valid value, as .env.example shows.`);
}
