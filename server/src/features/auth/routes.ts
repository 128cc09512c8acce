import {
  RefreshTokenInput,
  SessionGrant,
  SignInInput,
  SignUpInput,
  User,
  UserSettingsInput,
} from '@stylist/domain/auth/schema';
import type { FastifyRequest } from 'fastify';
import { defineRoute, type Route } from '../../core/http/route';
import { signOut } from './end-sessions';
import { getUser } from './get-user';
import { clearRefreshCookie, deliverTokens, readRefreshCookie } from './refresh-cookie';
import { refreshSession } from './refresh-session';
import { signIn } from './sign-in';
import { signUp } from './sign-up';
import { updateUserSettings } from './update-user-settings';

function getUserAgent(request: FastifyRequest): string {
  return request.headers['user-agent']?.slice(0, 300) ?? '';
}

export const authRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    rateLimits: ['signUpPerAddress'],
    body: SignUpInput,
    status: 201,
    response: SessionGrant,
    async handle({ deps, body, request, reply }) {
      const tokens = await signUp(deps, body, getUserAgent(request));
      return deliverTokens(deps, reply, tokens, body.refreshTokenDelivery);
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    access: 'public',
    rateLimits: ['signInPerAddress', 'signInPerAddressAndEmail'],
    body: SignInInput,
    response: SessionGrant,
    async handle({ deps, body, request, reply }) {
      const tokens = await signIn(deps, body, getUserAgent(request));
      return deliverTokens(deps, reply, tokens, body.refreshTokenDelivery);
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token, from the body or the cookie, for an access token',
    access: 'public',
    body: RefreshTokenInput,
    response: SessionGrant,
    async handle({ deps, body, request, reply }) {
      if (body.refreshToken !== undefined) return refreshSession(deps, body.refreshToken);
      return deliverTokens(
        deps,
        reply,
        await refreshSession(deps, readRefreshCookie(deps, request)),
      );
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'user',
    async handle({ deps, actor, reply }) {
      await signOut(deps, actor);
      clearRefreshCookie(deps, reply);
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: User,
    handle: ({ deps, actor }) => getUser(deps.db, actor.userId),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the settings of the signed-in user',
    access: 'user',
    body: UserSettingsInput,
    response: User,
    handle: ({ deps, actor, body }) => updateUserSettings(deps, actor, body),
  }),
];
