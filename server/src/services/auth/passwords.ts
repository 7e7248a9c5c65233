import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults. Passwords are Unicode-normalised first, since keyboards encode "ñ" in two ways. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

/** Takes as long with no hash as with one, so that the delay does not show whether an account exists. */
export async function matchesHash(stored: string | null | undefined, typed: string) {
  if (stored) return verify(stored, typed.normalize('NFKC'));
  await hashPassword(typed);
  return false;
}
