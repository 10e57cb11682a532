// Argon2id with the library's default cost parameters.
import { hash, verify } from '@node-rs/argon2';

// Keyboards encode accented letters in different ways, so passwords are normalized first.
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time when `passwordHash` is missing, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
