import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import {
  RATE_LIMITS,
  type RateLimiter,
  type RateLimitName,
  type RateLimitScope,
} from '../rate-limits';

/** Some proxies forward `192.0.2.1:50000` or `[2001:db8::1]:50000`. The port varies by connection. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Groups IPv6 addresses by /64, because one subscriber controls a whole such network. */
function getAddressKey({ ip }: FastifyRequest): string {
  const address = ip.replace(ADDRESS_WITH_PORT, '$1$2');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : address;
}

/** Behind a proxy that is not trusted, all clients share the limits of the proxy's address. */
function warnOfUntrustedProxy({ headers, ip, ips = [], log }: FastifyRequest): void {
  if (headers['x-forwarded-for'] && ips.length <= 1) {
    log.warn(
      { ip },
      'X-Forwarded-For was ignored: if this peer is a proxy, add it to TRUSTED_PROXIES',
    );
  }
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
    const { scope } = RATE_LIMITS[name];
    if (scope === 'address') warnOfUntrustedProxy(request);
    const key = getKey(scope, request);
    if (key === undefined) throw new Error(`Rate limit ${name} requires a signed-in actor`);
    await rateLimiter.consume(name, key);
  }
}
