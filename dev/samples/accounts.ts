import type { Role } from '@stylist/domain/auth/schema';
import { generateSecret } from '@stylist/server/core/crypto';
import type { Deps } from '@stylist/server/core/deps';
import { assertAccess, type Access, type ActorByAccess } from '@stylist/server/core/http/access';
import { authenticateToken } from '@stylist/server/features/auth/authenticate';
import { signOut } from '@stylist/server/features/auth/end-sessions';
import { startSession } from '@stylist/server/features/auth/sessions';
import { signUp } from '@stylist/server/features/auth/sign-up';

const SAMPLE_EMAIL_SUFFIX = '@sample-data.example.com';
const USER_AGENT = 'npm run dev';

export function toSampleEmail(key: string): string {
  return key + SAMPLE_EMAIL_SUFFIX;
}

export function isSampleEmail(email: string): boolean {
  return email.endsWith(SAMPLE_EMAIL_SUFFIX);
}

/** Returns the user's id. The password is random and discarded, so nobody can sign in with it. */
export async function signUpSampleUser(deps: Deps, role: Role, key: string): Promise<string> {
  const input = { email: toSampleEmail(key), password: generateSecret(), role };
  const { user } = await signUp(deps, input, USER_AGENT);
  return user.id;
}

/** Runs `work` in a temporary session of `userId`, because every action requires a session. */
export async function runAsUser<Level extends Exclude<Access, 'public'>, Result>(
  deps: Deps,
  userId: string,
  access: Level,
  work: (actor: ActorByAccess[Level]) => Promise<Result>,
): Promise<Result> {
  const { accessToken } = await deps.db
    .transaction()
    .execute((tx) => startSession(deps, tx, userId, USER_AGENT));
  const actor = await authenticateToken(deps, accessToken);
  try {
    assertAccess(actor, access);
    return await work(actor);
  } finally {
    await signOut(deps, actor);
  }
}
