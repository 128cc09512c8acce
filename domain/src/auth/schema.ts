import { type } from 'arktype';
import { Language } from '../text/language';
import { countCharacters, toHalfWidth } from '../text/normalize';
import { rejectField } from '../validation/field-errors';
import { definePatternText, defineText } from '../validation/text-fields';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

export const Role = type("'hairdresser' | 'salon_staff'");
export type Role = typeof Role.infer;

export const Email = definePatternText({
  normalize: (input) => toHalfWidth(input).toLowerCase(),
  // Consecutive and trailing dots in the local part are accepted: Japanese carriers issued them.
  pattern: /^(?=.{1,254}$)[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/,
  errorCode: 'email_format',
});

/** Passwords are never trimmed or normalized. */
export const Password = type.string.pipe((password, traversal) => {
  if (password === '') return rejectField(traversal, { code: 'required' });
  return countCharacters(password) > PASSWORD_MAX_LENGTH
    ? rejectField(traversal, { code: 'too_long', max: PASSWORD_MAX_LENGTH })
    : password;
});

export const NewPassword = Password.pipe((password, traversal) =>
  countCharacters(password) < PASSWORD_MIN_LENGTH
    ? rejectField(traversal, { code: 'too_short', min: PASSWORD_MIN_LENGTH })
    : password,
);

/**
 * `cookie`, the default, sets the refresh token as an HttpOnly cookie. `body` returns it, for a
 * client that has a secure store.
 */
export const RefreshTokenDelivery = type("'cookie' | 'body'");
export type RefreshTokenDelivery = typeof RefreshTokenDelivery.infer;

export const SignInInput = type({
  email: Email,
  password: Password,
  'refreshTokenDelivery?': RefreshTokenDelivery,
});
export type SignInInput = typeof SignInInput.infer;

export const SignUpInput = SignInInput.merge({
  password: NewPassword,
  role: Role,
  'language?': Language,
});
export type SignUpInput = typeof SignUpInput.infer;

/** Browsers omit `refreshToken` and send the cookie. */
export const RefreshTokenInput = type({ 'refreshToken?': 'string <= 200' });

export const User = type({
  id: 'string',
  role: Role,
  salonId: 'string | null',
  email: 'string',
  language: Language,
  isEmailConfirmed: 'boolean',
  /** Whether the user owns the salon `salonId`. */
  isOwner: 'boolean',
  pushEnabled: 'boolean',
  /** The name under which a staff member writes in chat. */
  displayName: 'string | null',
  /** Whether a hairdresser has saved a résumé. */
  hasProfile: 'boolean',
  createdAt: 'string',
});
export type User = typeof User.infer;

export const DisplayName = defineText({ maxLength: 50 });

export const UserSettingsInput = type({
  'language?': Language,
  'pushEnabled?': 'boolean',
  'displayName?': DisplayName,
});
export type UserSettingsInput = typeof UserSettingsInput.infer;

export const SessionGrant = type({ accessToken: 'string', 'refreshToken?': 'string', user: User });
export type SessionGrant = typeof SessionGrant.infer;
