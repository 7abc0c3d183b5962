import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** What is stored in place of a secret. It is also PKCE's S256. */
export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');
