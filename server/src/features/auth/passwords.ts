import { hash, verify } from '@node-rs/argon2';
import { assertNoFieldErrors } from '@stylist/domain/refusals';
import { dictionary } from '@zxcvbn-ts/language-common';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The dictionary omits repeats such as `aaaaaaaa` and `12341234`, which zxcvbn matches by pattern.
const SHORT_REPEAT = /^(.{1,4})\1+$/u;

// Matches the letters of a password that is built from this service's words, such as `Salon2027!`.
const SERVICE_WORDS = /^(freelance|stylist|booking|salon|hairdresser|biyoshi|biyoushi|mengashi)+$/;

function isEasyToGuess(password: string): boolean {
  const lowerCased = password.toLowerCase();
  return (
    COMMON_PASSWORDS.has(lowerCased) ||
    SHORT_REPEAT.test(password) ||
    SERVICE_WORDS.test(lowerCased.replace(/\P{Letter}/gu, ''))
  );
}

/** Hashes with the library's defaults: argon2id, 19 MiB, 2 passes. `field` names the input. */
export function hashNewPassword(password: string, field: string): Promise<string> {
  if (isEasyToGuess(password)) assertNoFieldErrors([{ field, code: 'password_too_common' }]);
  return hash(password);
}

/** Takes the same time with a null `passwordHash`, so timing does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
