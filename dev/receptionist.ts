import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Language } from '@stylist/domain/text/language';
import { SECOND_MS, toInstant } from '@stylist/domain/time/jst';
import { isAnyOf } from '@stylist/server/core/db/expressions';
import type { Deps } from '@stylist/server/core/deps';
import { sendMessage } from '@stylist/server/features/chat/send-message';
import { offerContract } from '@stylist/server/features/contracts/offer-contract';
import { runAsUser, toSampleEmail } from './samples/accounts';
import { SAMPLE_SALONS } from './samples/salons';

export const OFFER_DELAY_SECONDS = 30;

const POLL_INTERVAL_MS = 500;
const SAMPLE_OWNER_EMAILS = SAMPLE_SALONS.map(({ key }) => toSampleEmail(key));

const CHAT_REPLIES: Record<Language, string> = {
  ja: 'メッセージありがとうございます。見学やご応募をお待ちしております。（見本サロンの自動返信です）',
  en: 'Thank you for your message. You are welcome to visit or apply. (Automatic reply from a sample salon)',
};

type PrintLine = (line: string) => void;

/** Offers the standard terms for every application to a sample salon that is old enough. */
export async function offerDueContracts(deps: Deps, printLine: PrintLine): Promise<void> {
  const latestCreatedAt = toInstant(deps.clock.now() - OFFER_DELAY_SECONDS * SECOND_MS);
  const applications = await deps.db
    .selectFrom('applications')
    .innerJoin('salons', 'salons.id', 'applications.salonId')
    .innerJoin('users', 'users.id', 'salons.ownerId')
    .select(['applications.id', 'salons.ownerId', 'salons.name as salonName'])
    .where(isAnyOf('users.email', SAMPLE_OWNER_EMAILS))
    .where('applications.status', '=', 'sent')
    .where('applications.createdAt', '<=', latestCreatedAt)
    .execute();

  for (const { id, ownerId, salonName } of applications) {
    await runAsUser(deps, ownerId, 'salon', (actor) => offerContract(deps, actor, id, {}));
    printLine(`Stand-in receptionist: ${salonName} offered a contract.`);
  }
}

/** Replies in every thread of a sample salon whose last message is the hairdresser's. */
export async function answerThreads(deps: Deps): Promise<void> {
  const threads = await deps.db
    .selectFrom('threads')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .innerJoin('salons', 'salons.id', 'threads.salonId')
    .innerJoin('users', 'users.id', 'salons.ownerId')
    .innerJoin('users as hairdressers', 'hairdressers.id', 'threads.hairdresserId')
    .select(['threads.id as threadId', 'salons.ownerId', 'hairdressers.language'])
    .where(isAnyOf('users.email', SAMPLE_OWNER_EMAILS))
    .whereRef('messages.sequence', '=', 'threads.lastSequence')
    .whereRef('messages.senderId', '=', 'threads.hairdresserId')
    .execute();

  for (const { threadId, ownerId, language } of threads) {
    const reply = { id: randomUUID(), threadId, text: CHAT_REPLIES[language] };
    await runAsUser(deps, ownerId, 'salon', (actor) => sendMessage(deps, actor, reply));
  }
}

/**
 * Acts as the staff of the sample salons until the returned function is called. It polls the
 * database and keeps no state, so it also answers applications from before a restart.
 */
export function startReceptionist(deps: Deps, printLine: PrintLine): () => Promise<void> {
  let isStopped = false;

  async function pollUntilStopped(): Promise<void> {
    while (!isStopped) {
      await offerDueContracts(deps, printLine).catch((error: unknown) =>
        deps.log.warn({ err: error }, 'offerDueContracts failed; the next poll retries'),
      );
      await answerThreads(deps).catch((error: unknown) =>
        deps.log.warn({ err: error }, 'answerThreads failed; the next poll retries'),
      );
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  const polling = pollUntilStopped();
  return () => {
    isStopped = true;
    return polling;
  };
}
