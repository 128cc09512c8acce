import { expect, test } from 'vitest';
import { buildMessage } from '../../../test/support/chat-builders';
import { buildMessageRows } from './message-rows';

const CONTEXT = { userId: 'hairdresser', hairdresserId: 'hairdresser', today: '2027-01-08' };

test('a separator starts each JST day', () => {
  const messages = ['07T08:59', '07T23:59', '08T00:00'].map((time, index) =>
    buildMessage(index + 1, { sentAt: `2027-01-${time}:00+09:00` }),
  );

  const rows = buildMessageRows(messages, [], CONTEXT);

  expect(rows.map((row) => row.separatorDate)).toEqual(['2027-01-07', null, '2027-01-08']);
});

test('consecutive messages of a staff member show the name once', () => {
  const messages = ['A', 'A', 'B'].map((name, index) =>
    buildMessage(index + 1, { senderId: name, senderName: name }),
  );

  const rows = buildMessageRows(messages, [], CONTEXT);

  expect(rows.map((row) => row.senderName)).toEqual(['A', null, 'B']);
});

test.each([
  ['hairdresser', ['self', 'counterpart', 'counterpart']],
  ['owner', ['counterpart', 'self', 'colleague']],
])('authors are relative to the %s', (userId, expected) => {
  const messages = ['hairdresser', 'owner', 'receptionist'].map((senderId, index) =>
    buildMessage(index + 1, { senderId }),
  );

  const rows = buildMessageRows(messages, [], { ...CONTEXT, userId });

  expect(rows.map((row) => row.author)).toEqual(expected);
});

test('a stored message whose acknowledgement was lost has one row', () => {
  const message = buildMessage(1);

  const rows = buildMessageRows([message], [{ id: message.id, status: 'failed' }], CONTEXT);

  expect(rows.map((row) => row.message)).toEqual([message]);
});
