import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import {
  RATE_LIMITS,
  type RateLimiter,
  type RateLimitName,
  type RateLimitScope,
} from '../rate-limits';

/** Groups IPv6 addresses by /64, because one subscriber controls a whole such network. */
function getAddressKey({ ip }: FastifyRequest): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

function getKey(scope: RateLimitScope, request: FastifyRequest): string | undefined {
  switch (scope) {
    case 'address':
      return getAddressKey(request);
    case 'addressAndEmail':
      return `${getAddressKey(request)} ${(request.body as { email: string }).email}`;
    case 'session':
      return request.actor?.sessionId;
    case 'user':
      return request.actor?.userId;
  }
}

/** Call it after the body has been validated, so that an email is keyed in its normalized form. */
export async function enforceRateLimits(
  rateLimiter: RateLimiter,
  names: RateLimitName[],
  request: FastifyRequest,
): Promise<void> {
  for (const name of names) {
    const key = getKey(RATE_LIMITS[name].scope, request);
    if (key === undefined) throw new Error(`Rate limit ${name} requires a signed-in actor`);
    await rateLimiter.consume(name, key);
  }
}
