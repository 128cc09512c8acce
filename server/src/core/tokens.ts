import { SECOND_MS, type EpochMs } from '@stylist/domain/time/jst';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';

/** The claims of each kind of JWT, keyed by its `aud` claim. */
interface ClaimsByAudience {
  /** `sub` is `users.auth_id` and `sid` is `sessions.id`. */
  access: { sub: string; sid: string };
  /** `sub` is `users.id`. */
  room: { sub: string; roomName: string };
}
type Audience = keyof ClaimsByAudience;

export interface TokenCodec {
  sign: <Aud extends Audience>(aud: Aud, claims: ClaimsByAudience[Aud], expiry: EpochMs) => string;
  /** Returns null if `token` is malformed, forged, expired or issued for another audience. */
  verify: <Aud extends Audience>(
    aud: Aud,
    token: string,
    now: EpochMs,
  ) => ClaimsByAudience[Aud] | null;
}

export function createTokenCodec(secret: string): TokenCodec {
  const signJwt = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // `exp` is compared below with the injected clock instead of the system time.
  const verifyJwt = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    sign: (aud, claims, expiry) => signJwt({ ...claims, aud, exp: Math.floor(expiry / SECOND_MS) }),
    verify(aud, token, now) {
      try {
        const claims = verifyJwt(token) as ClaimsByAudience[typeof aud] & {
          aud: string;
          exp: number;
        };
        return claims.aud === aud && now < claims.exp * SECOND_MS ? claims : null;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
