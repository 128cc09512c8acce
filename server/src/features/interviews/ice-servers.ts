import { createHmac } from 'node:crypto';
import type { IceServer } from '@stylist/domain/interviews/schema';
import { SECOND_MS, type EpochMs } from '@stylist/domain/time/jst';
import type { Config } from '../../core/config';

/** TURN credentials follow coturn's `use-auth-secret` scheme, and are valid until `expiry`. */
export function buildIceServers(
  { stunUrls, turn }: Config,
  userId: string,
  expiry: EpochMs,
): IceServer[] {
  const iceServers: IceServer[] = stunUrls.length > 0 ? [{ urls: stunUrls }] : [];
  if (turn) {
    const username = `${Math.floor(expiry / SECOND_MS)}:${userId}`;
    const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
    iceServers.push({ urls: turn.urls, username, credential });
  }
  return iceServers;
}
