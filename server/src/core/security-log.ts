import type { RefusalCode } from '@stylist/domain/refusals';
import type { Logger } from 'pino';

type SecurityEvent =
  | 'signed_up'
  | 'signed_in'
  | 'sign_in_failed'
  | 'sessions_ended'
  | 'password_check_failed'
  | 'password_changed'
  | 'password_reset'
  | 'code_check_failed'
  | 'email_confirmed'
  | 'invitation_created'
  | 'member_joined'
  | 'member_removed'
  | 'ownership_transferred'
  | 'account_exported'
  | 'account_deleted'
  | 'request_refused';

/** Ids and codes only: an email address or any other user input must not reach the log. */
interface SecurityEventFields {
  /** Undefined if the request identifies no account. */
  userId: string | undefined;
  targetUserId?: string;
  salonId?: string | null;
  refusalCode?: RefusalCode;
}

/** For a change, call it after the commit, so that a rollback logs nothing. */
export function logSecurityEvent(
  log: Pick<Logger, 'info'>,
  securityEvent: SecurityEvent,
  fields: SecurityEventFields,
): void {
  log.info({ securityEvent, ...fields }, 'security event');
}
