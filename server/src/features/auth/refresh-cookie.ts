import { API_PREFIX } from '@stylist/domain/api';
import type { RefreshTokenDelivery, SessionGrant } from '@stylist/domain/auth/schema';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Deps } from '../../core/deps';
import { SESSION_IDLE_TIMEOUT_MS, type SessionTokens } from './sessions';

/** The `__Host-` prefix keeps a sibling subdomain from setting the cookie. It requires HTTPS and `/`. */
function getCookieScope({ config }: Deps): { name: string; path: string; secure: boolean } {
  return config.publicUrl.startsWith('https:')
    ? { name: '__Host-refresh_token', path: '/', secure: true }
    : { name: 'refresh_token', path: `${API_PREFIX}/auth`, secure: false };
}

function setRefreshCookie(
  deps: Deps,
  reply: FastifyReply,
  value: string,
  lifetimeMs: number,
): void {
  const { name, ...scope } = getCookieScope(deps);
  const cookie = reply.server.serializeCookie(name, value, {
    ...scope,
    httpOnly: true,
    sameSite: 'strict',
    maxAge: lifetimeMs / SECOND_MS,
  });
  reply.header('set-cookie', cookie);
}

export function readRefreshCookie(deps: Deps, request: FastifyRequest): string {
  return request.server.parseCookie(request.headers.cookie ?? '')[getCookieScope(deps).name] ?? '';
}

export function clearRefreshCookie(deps: Deps, reply: FastifyReply): void {
  setRefreshCookie(deps, reply, '', 0);
}

/** Returns the response body. Unless `delivery` is `body`, the refresh token goes in the cookie. */
export function deliverTokens(
  deps: Deps,
  reply: FastifyReply,
  tokens: SessionTokens,
  delivery: RefreshTokenDelivery = 'cookie',
): SessionGrant {
  if (delivery === 'body') return tokens;
  setRefreshCookie(deps, reply, tokens.refreshToken, SESSION_IDLE_TIMEOUT_MS);
  return { accessToken: tokens.accessToken, user: tokens.user };
}
