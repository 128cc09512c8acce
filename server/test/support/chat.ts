import { randomUUID } from 'node:crypto';
import { createHairdresser, createSalon, type TestUser } from './builders';
import { connectSocket } from './socket-client';

/** Creates a salon and a hairdresser, without an application or a message between them. */
export async function createChatPair(server: Parameters<typeof createSalon>[0]) {
  const salon = await createSalon(server);
  const hairdresser = await createHairdresser(server);
  return { salon, staff: salon.staff, hairdresser, threadId: `${salon.id}:${hairdresser.id}` };
}

/** Returns `message 1` to `message <count>`. */
export function buildMessageTexts(count: number) {
  return Array.from({ length: count }, (_text, index) => `message ${index + 1}`);
}

export function buildMessageInput(threadId: string, text = 'こんにちは') {
  return { id: randomUUID(), threadId, text };
}

/** Sends one message over a new socket, and returns the reply frame. */
export async function requestSend(server: { origin: string }, sender: TestUser, input: object) {
  const client = await connectSocket(server, sender);
  return client.sendRequest('send_message', input).finally(() => client.socket.close());
}

/** Sends `texts` in order, and throws on a refusal. */
export async function sendMessages(
  server: { origin: string },
  sender: TestUser,
  threadId: string,
  texts: string[],
) {
  const client = await connectSocket(server, sender);
  for (const text of texts) {
    const { problem } = await client.sendRequest('send_message', buildMessageInput(threadId, text));
    if (problem) throw new Error(`send_message was refused: ${problem.code}`);
  }
  client.socket.close();
}
