import { z } from 'zod';

/** The body of every refusal. `code` is for programs and `message` for people. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
