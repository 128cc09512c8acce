import { type } from 'arktype';
import { Id } from '../api';
import { normalizeIdentifier } from '../text/normalize';
import { definePatternText, defineText } from '../validation/text-fields';
import { defineTypedDate } from '../validation/time-fields';
import { Email, NewPassword, Password } from './schema';

export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** Identifies one emailed code. It is sent back together with the code. */
export const EmailChallenge = type({ challengeId: 'string' });
export type EmailChallenge = typeof EmailChallenge.infer;

export const EmailCodeInput = type({
  challengeId: Id,
  code: definePatternText({
    normalize: normalizeIdentifier,
    pattern: new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    errorCode: 'code_format',
  }),
});
export type EmailCodeInput = typeof EmailCodeInput.infer;

export const PasswordResetRequest = type({ email: Email });

/** `birthDate` or `salonName` is needed after a `birth_date_required` or `salon_name_required`. */
export const PasswordResetInput = EmailCodeInput.merge({
  newPassword: NewPassword,
  'birthDate?': defineTypedDate('day'),
  'salonName?': defineText({ maxLength: 100 }),
});
export type PasswordResetInput = typeof PasswordResetInput.infer;

/** The current password, which every sensitive change requires. */
export const PasswordConfirmation = type({ password: Password });

export const PasswordChangeInput = PasswordConfirmation.merge({ newPassword: NewPassword });
export type PasswordChangeInput = typeof PasswordChangeInput.infer;

export const EmailChangeInput = PasswordConfirmation.merge({ email: Email });
export type EmailChangeInput = typeof EmailChangeInput.infer;

/** Omitting `sessionId` ends every session except the current one. */
export const EndSessionsInput = PasswordConfirmation.merge({ 'sessionId?': Id });
export type EndSessionsInput = typeof EndSessionsInput.infer;

export const SessionInfo = type({
  id: 'string',
  userAgent: 'string',
  createdAt: 'string',
  refreshedAt: 'string',
  isCurrent: 'boolean',
});
export type SessionInfo = typeof SessionInfo.infer;
