import { definePage, toSinglePage } from '@stylist/domain/api';
import {
  EmailChallenge,
  EmailChangeInput,
  EmailCodeInput,
  EndSessionsInput,
  PasswordChangeInput,
  PasswordResetInput,
  PasswordResetRequest,
  SessionInfo,
} from '@stylist/domain/auth/recovery-schema';
import { User } from '@stylist/domain/auth/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { changePassword } from './change-password';
import { confirmEmail, requestEmailChange, requestEmailConfirmation } from './confirm-email';
import { endOtherSessions } from './end-sessions';
import { listSessions } from './list-sessions';
import { requestPasswordReset, resetPassword } from './reset-password';

export const credentialRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Mail a password reset code, if the address has an account',
    access: 'public',
    rateLimits: ['resetPerAddress', 'resetPerAddressAndEmail'],
    body: PasswordResetRequest,
    response: EmailChallenge,
    handle: ({ deps, body }) => requestPasswordReset(deps, body.email),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with a mailed code, and end every session',
    access: 'public',
    rateLimits: ['resetPerAddress'],
    body: PasswordResetInput,
    handle: ({ deps, body }) => resetPassword(deps, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password and end every other session',
    access: 'user',
    body: PasswordChangeInput,
    handle: ({ deps, actor, body }) => changePassword(deps, actor, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Mail a confirmation code to the current address',
    access: 'user',
    rateLimits: ['codePerUser'],
    response: EmailChallenge,
    handle: ({ deps, actor }) => requestEmailConfirmation(deps, actor),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/email/change',
    summary: 'Mail a confirmation code to a new address',
    access: 'user',
    rateLimits: ['codePerUser'],
    body: EmailChangeInput,
    response: EmailChallenge,
    handle: ({ deps, actor, body }) => requestEmailChange(deps, actor, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Confirm the current or new address with its code',
    access: 'user',
    rateLimits: ['codePerUser'],
    body: EmailCodeInput,
    response: User,
    handle: ({ deps, actor, body }) => confirmEmail(deps, actor, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the devices that are signed in',
    access: 'user',
    response: definePage(SessionInfo),
    handle: ({ deps, actor }) => listSessions(deps, actor).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/me/sessions/end',
    summary: 'End one or all of the other sessions',
    access: 'user',
    body: EndSessionsInput,
    handle: ({ deps, actor, body }) => endOtherSessions(deps, actor, body),
  }),
];
