import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits that fit in a URL. */
export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in a secret's place, so that a copy of the database opens nothing. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
