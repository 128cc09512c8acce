import '../../src/adapters/polyfills';
import { once } from 'node:events';
import { expect, test } from '@jest/globals';
import ReconnectingWebSocket from 'partysocket/ws';
import { WebSocketServer } from 'ws';

test('plural rules are available', () => {
  expect(new Intl.PluralRules('en').select(1)).toBe('one');
});

test('partysocket delivers a message to its listeners', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (connection) => connection.send('こんにちは'));
  await once(server, 'listening');
  const socket = new ReconnectingWebSocket(`ws://127.0.0.1:${server.address().port}`);

  const event = await new Promise((resolve) => socket.addEventListener('message', resolve));
  socket.close();
  server.close();

  expect(event.data).toBe('こんにちは');
});
