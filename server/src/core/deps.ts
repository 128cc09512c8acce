import type { EpochMs } from '@stylist/domain/time/jst';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Database } from './db/database';
import type { FileStore } from './file-store';
import type { Mailer } from './mail/mailer';
import type { PdfRenderer } from './pdf/document';
import type { PushSender } from './push';
import type { RateLimiter } from './rate-limits';
import type { TokenCodec } from './tokens';

export interface Clock {
  now: () => EpochMs;
}

/** Everything that an action needs from outside. Entry points and tests construct it. */
export interface Deps {
  config: Config;
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  tokens: TokenCodec;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  push: PushSender;
  files: FileStore;
  pdf: PdfRenderer;
}
