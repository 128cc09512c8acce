// The mocks come first, because installing the globals loads Expo's `fetch`.
import '../native-mocks/install-mocks';
import '../native-mocks/install-globals';
import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { mmkvFiles } from '../native-mocks/mmkv';
import { notificationSystem } from '../native-mocks/notifications';
import { secureItems } from '../native-mocks/secure-store';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 20_000 });

// The cache's garbage collection timers would keep Jest running for five more minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

let loggedErrors: string[];

beforeEach(() => {
  secureItems.clear();
  mmkvFiles.clear();
  notificationSystem.resetState();
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  // Responses from the real server arrive at times that no `act` call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => loggedErrors.push(format(...args)));
});

// React logs each error that an error boundary catches, so no render error goes unnoticed.
afterEach(() => expect(loggedErrors).toEqual([]));
