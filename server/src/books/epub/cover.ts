import { LIMITS } from './limits';
import type { Package } from './package';

export type Cover = { mimeType: string; data: Buffer };

/** By the first bytes, in hex. SVG is left out, since it can carry scripts. */
const SIGNATURES = Object.entries({
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e47/,
  'image/gif': /^47494638/,
  'image/webp': /^52494646.{8}57454250/,
});

/** Null when the book has no usable cover, which never stops its import. */
export async function readCover({ covers }: Pick<Package, 'covers'>): Promise<Cover | null> {
  for (const file of covers.filter(({ size }) => size <= LIMITS.coverBytes)) {
    const data = await file.read().catch(() => Buffer.alloc(0));
    const match = SIGNATURES.find(([, signature]) => signature.test(data.toString('hex', 0, 12)));
    if (match) return { mimeType: match[0], data };
  }
  return null;
}
