import { z } from 'zod';

import { userSchema } from './account';

const MAX_PROOF_CHARS = 100_000;

/** The body of POST /entitlement. With no proof, the server checks those that it holds again. */
export const entitlementReportSchema = z.object({
  proof: z
    .string()
    .max(MAX_PROOF_CHARS)
    .regex(/^[\s!-~]+$/)
    .nullable(),
});
export type EntitlementReport = z.infer<typeof entitlementReportSchema>;

export const premiumStatusSchema = userSchema.pick({ isPremium: true, premiumExpiresAt: true });
export type PremiumStatus = z.infer<typeof premiumStatusSchema>;
