import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the epoch. `Date` is the real one. */
export type Clock = { now(): number };

export const timestampSchema = z.iso.datetime();
