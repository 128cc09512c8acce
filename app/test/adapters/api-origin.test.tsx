import { expect, test } from '@jest/globals';
import { getApiOrigin } from '../../src/adapters/api-origin';

test('the origin is EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://booking.example.com:8443/';

  expect(getApiOrigin()).toBe('https://booking.example.com:8443');
});

test('a build without EXPO_PUBLIC_API_URL fails with the name of the setting', () => {
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_API_URL');

  expect(getApiOrigin).toThrow('EXPO_PUBLIC_API_URL');
});
