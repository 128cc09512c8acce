import type { LegalLinks } from '@stylist/domain/account/schema';
import { type, type Type } from 'arktype';
import { SetupError } from './setup-error';

export interface Config {
  databaseUrl: string;
  /** The origin that users open, without a trailing slash. Emailed links start with it. */
  publicUrl: string;
  mailFrom: string;
  /** The directory of the exported web app, or null to serve the API alone. */
  webDirectory: string | null;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  legalLinks: LegalLinks;
  stunUrls: string[];
  /** `secret` is coturn's `static-auth-secret`. */
  turn: { urls: string[]; secret: string } | null;
}

const WebUrl = type(/^https?:\/\/\S+$/).describe('an https:// URL');
const Port = type('string.integer.parse').to('0 <= number <= 65535');
const CommaSeparatedList = type.string.pipe((text) => text.split(/[\s,]+/).filter(Boolean));

/** Rejects what `new URL` would throw on, because that error prints the URL with its password. */
function defineUrl(pattern: RegExp): Type<string> {
  return type.string.narrow((text) => pattern.test(text) && URL.canParse(text));
}

const Environment = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).describe('a postgres:// URL'),
  JWT_SECRET: type('string >= 32').describe('a random string of at least 32 characters'),
  PUBLIC_URL: defineUrl(/^https?:\/\/[^/\s]+\/?$/).describe(
    'an origin such as https://example.com',
  ),
  SMTP_URL: defineUrl(/^smtps?:\/\/\S+$/).describe(
    'an smtp:// or smtps:// URL with percent-encoded credentials',
  ),
  MAIL_FROM: type(/\S@\S/).describe('a sender address'),
  'EXPO_ACCESS_TOKEN?': 'string',
  'TERMS_URL?': WebUrl,
  'PRIVACY_URL?': WebUrl,
  'SUPPORT_URL?': WebUrl,
  // Not the private ranges: behind NAT, any client has such an address and could forge the header.
  TRUSTED_PROXIES: CommaSeparatedList.default('loopback'),
  STUN_URLS: CommaSeparatedList.default(''),
  TURN_URLS: CommaSeparatedList.default(''),
  TURN_SECRET: "string = ''",
  HOST: "string = '0.0.0.0'",
  PORT: Port.default('3000'),
  METRICS_HOST: "string = '127.0.0.1'",
  'METRICS_PORT?': Port,
  DATABASE_POOL_SIZE: type('string.integer.parse').to('number >= 1').default('16'),
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
}).pipe((environment, traversal) =>
  environment.TURN_URLS.length > 0 && environment.TURN_SECRET === ''
    ? traversal.error({ relativePath: ['TURN_SECRET'], expected: "coturn's static-auth-secret" })
    : environment,
);
export type Environment = typeof Environment.infer;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const environment = Environment({ ...variables });
  if (!(environment instanceof type.errors)) return environment;
  // Only `expected` is printed, because the actual value may be a secret.
  const lines = [...environment].map(({ path, expected }) => `Set ${path.join()} to ${expected}.`);
  throw new SetupError(lines.join('\n'));
}

export function toConfig(environment: Environment, webDirectory: string | null): Config {
  const { TURN_URLS: turnUrls, TURN_SECRET: turnSecret } = environment;
  return {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    mailFrom: environment.MAIL_FROM,
    webDirectory,
    trustedProxies: environment.TRUSTED_PROXIES,
    legalLinks: {
      termsUrl: environment.TERMS_URL ?? null,
      privacyUrl: environment.PRIVACY_URL ?? null,
      supportUrl: environment.SUPPORT_URL ?? null,
    },
    stunUrls: environment.STUN_URLS,
    turn: turnUrls.length > 0 ? { urls: turnUrls, secret: turnSecret } : null,
  };
}
