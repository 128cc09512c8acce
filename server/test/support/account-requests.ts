import sharp from 'sharp';
import { createApiClient, requireSuccess, type ApiClient } from './api-client';
import type { TestUser } from './builders';
import { buildMessageInput, requestSend } from './chat';
import { PASSWORD } from './sample-inputs';
import type { TestServer } from './test-server';

export const NEW_PASSWORD = 'another sample passphrase 43';

export const SAMPLE_JPEG = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'black' },
})
  .jpeg()
  .toBuffer();

export function requestSignIn(
  server: TestServer,
  email: string,
  password = PASSWORD,
  headers = {},
) {
  return server.anonymous.post('/auth/sign-in', { email, password }, headers);
}

/** Signs `user` in again, and returns a client for the new session. */
export async function createSession(
  server: TestServer,
  user: TestUser,
  userAgent = 'Sample phone',
) {
  const { accessToken } = await requireSuccess(
    requestSignIn(server, user.email, PASSWORD, { 'user-agent': userAgent }),
  );
  return createApiClient(server.origin, () => accessToken);
}

export function requestDeletion(user: ApiClient) {
  return user.delete('/me', { password: PASSWORD });
}

/** Awaits a request that starts an email challenge, and reads its code from the mail. */
export async function receiveCode(server: TestServer, request: ReturnType<ApiClient['send']>) {
  const { challengeId } = await requireSuccess(request);
  const mailCount = server.sentMails.length;
  await server.runJobs();
  const code = server.sentMails
    .slice(mailCount)
    .flatMap(({ text }) => text.match(/^\d{8}$/m) ?? [])
    .at(-1);
  if (!code) throw new Error(`No code was mailed for challenge ${challengeId}`);
  return { challengeId: challengeId as string, code };
}

export function receiveResetCode(server: TestServer, email: string) {
  return receiveCode(server, server.anonymous.post('/auth/password-reset', { email }));
}

export function confirmReset(server: TestServer, fields: object) {
  return server.anonymous.post('/auth/password-reset/confirm', {
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

/** Returns `success` or the code of the refusal. */
export async function sendChatMessage(
  server: { origin: string },
  user: TestUser,
  threadId: string,
  text?: string,
) {
  const reply = await requestSend(server, user, buildMessageInput(threadId, text));
  return reply.problem?.code ?? 'success';
}

/** Returns the items on the first page of the list at `path`. */
export async function listItems(user: ApiClient, path: string) {
  return (await requireSuccess(user.get(path))).items;
}
