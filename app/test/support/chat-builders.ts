export const THREAD_ID =
  '00000000-0000-4000-8000-000000000001:00000000-0000-4000-8000-000000000002';

export function buildMessage(sequence: number, fields = {}) {
  return {
    id: `id-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    senderId: 'hairdresser',
    senderName: null,
    text: `message ${sequence}`,
    sentAt: '2027-01-07T09:00:00+09:00',
    ...fields,
  };
}

/** Both bounds are inclusive. */
export function buildMessages(firstSequence: number, lastSequence: number) {
  const length = lastSequence - firstSequence + 1;
  return Array.from({ length }, (_message, index) => buildMessage(firstSequence + index));
}
