import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Tokens are 256 random bits, so a fast unsalted hash is sufficient. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}
