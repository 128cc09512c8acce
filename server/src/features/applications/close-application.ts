import type { Application, DeclineInput } from '@stylist/domain/applications/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { HairdresserActor, SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { voidLiveContract } from '../contracts/void-contract';
import { endPendingInterview } from '../interviews/change-interview';
import { notify } from '../notifications/notify';
import {
  lockApplication,
  transitionApplication,
  type LockedApplication,
} from './application-status';
import { getApplication } from './list-applications';

export async function closeApplication(
  tx: Transaction,
  application: LockedApplication,
  status: 'declined' | 'withdrawn',
  now: EpochMs,
): Promise<void> {
  await transitionApplication(tx, application.id, status, now);
  await voidLiveContract(tx, application.id, now);
  await endPendingInterview(tx, application.id, now);
  const audience = status === 'declined' ? 'hairdresser' : 'salon';
  await notify(tx, { kind: `application_${status}`, subject: application, audience, now });
}

export function declineApplication(
  deps: Deps,
  actor: SalonActor,
  applicationId: string,
  { voidContract = false }: DeclineInput,
): Promise<Application> {
  return runTransaction(deps, actor, async (tx, now) => {
    const application = await lockApplication(tx, actor, applicationId);
    // The hairdresser may have signed after the staff member's screen last loaded.
    if (application.status === 'contracted' && !voidContract) {
      throw new Refusal('void_confirmation_required');
    }
    await closeApplication(tx, application, 'declined', now);
    return getApplication(tx, actor, applicationId, now);
  });
}

export function withdrawApplication(
  deps: Deps,
  actor: HairdresserActor,
  applicationId: string,
): Promise<Application> {
  return runTransaction(deps, actor, async (tx, now) => {
    await closeApplication(tx, await lockApplication(tx, actor, applicationId), 'withdrawn', now);
    return getApplication(tx, actor, applicationId, now);
  });
}
