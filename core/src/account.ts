import { z } from 'zod';

import { countrySchema } from './catalog';
import { timestampSchema } from './time';

export const reminderTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const userSchema = z.object({
  id: z.uuid(),
  /** The e-mail address that signs in. */
  authSubject: z.string(),
  createdAt: timestampSchema,
  country: countrySchema.nullable(),
  isPremium: z.boolean(),
  premiumExpiresAt: timestampSchema.nullable(),
  reminderTime: reminderTimeSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** What another phone or the store can change. Each pull carries it. */
export const accountStateSchema = userSchema.pick({
  isPremium: true,
  premiumExpiresAt: true,
  reminderTime: true,
});
export type AccountState = z.infer<typeof accountStateSchema>;

/** GET /account/deleted needs no token: only an account's own phones know its id. */
export const deletionQuerySchema = z.object({ userId: userSchema.shape.id });
export const deletionStatusSchema = z.object({ deleted: z.boolean() });

/** A null `time` turns the reminder off. The later `updatedAt` wins. */
export const reminderChangeSchema = z.object({
  time: reminderTimeSchema.nullable(),
  updatedAt: timestampSchema,
});

/** The body of PATCH /account, which answers with the user. */
export const accountChangeSchema = z.object({
  country: countrySchema.nullable().optional(),
  reminder: reminderChangeSchema.optional(),
});
export type AccountChange = z.infer<typeof accountChangeSchema>;
