import { beforeAll, expect, jest, test } from '@jest/globals';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { getTemporaryFileUri, writeTemporaryFile } from '../../src/adapters/temporary-files';

const staleFileUri = getTemporaryFileUri('contract.pdf');

beforeAll(() => {
  writeTemporaryFile(staleFileUri, new ArrayBuffer(1));
  jest.requireActual('../../src/adapters/configure-platform');
});

test('start-up deletes the documents of the previous run', () => {
  expect(new File(staleFileUri).exists).toBe(false);
});

test.each([
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
  { isConnected: true, isOnline: true },
])('isConnected $isConnected sets isOnline to $isOnline', ({ isConnected, isOnline }) => {
  const [listener] = jest.mocked(addNetworkListener).mock.lastCall;

  listener({ isConnected });

  expect(onlineManager.isOnline()).toBe(isOnline);
});

test.each([
  { state: 'background', isFocused: false },
  { state: 'active', isFocused: true },
])('the app state $state sets isFocused to $isFocused', ({ state, isFocused }) => {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  listener(state);

  expect(focusManager.isFocused()).toBe(isFocused);
});
