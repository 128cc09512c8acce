import { expect, test } from '@jest/globals';
import { createApiClient } from '@stylist/server/test/support/api-client';
import { signUpUser } from '@stylist/server/test/support/builders';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AccessibilityInfo } from 'react-native';
import { getTemporaryFileUri, writeTemporaryFile } from '../../src/adapters/temporary-files';
import { mmkvFiles } from '../native-mocks/mmkv';
import { secureItems } from '../native-mocks/secure-store';
import { launchApp, launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { fillField, findHeading, pressButton } from '../support/user-actions';

async function submitSignIn(password: string) {
  const user = await signUpUser(server, 'hairdresser');
  launchApp(server);
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
  return user;
}

async function signIn() {
  const user = await submitSignIn(PASSWORD);
  await findHeading('Your résumé');
  return user;
}

async function signInAndOut() {
  const user = await signUpUser(server, 'hairdresser');
  await launchAppAs(server, user, '/settings');
  await pressButton('Sign out');
  await findHeading('Sign out?');
  await pressButton('Sign out');
  await findHeading('Sign in');
  return user;
}

function dumpStorage() {
  return JSON.stringify([...mmkvFiles.values()].map(({ values }) => [...values]));
}

test('signing in puts a valid refresh token in the secure store', async () => {
  const user = await signIn();

  const refreshToken = secureItems.get('refreshToken');
  const { body } = await createApiClient(server.origin).post('/auth/refresh', { refreshToken });
  expect(body.user.id).toBe(user.id);
});

test('the key-value storage holds the user but no token', async () => {
  const user = await signIn();

  expect(dumpStorage()).toContain(user.email);
  expect(dumpStorage()).not.toContain(secureItems.get('refreshToken'));
  expect(dumpStorage()).not.toMatch(/eyJ[\w-]+\.eyJ/);
});

test('a wrong password is shown and announced to the screen reader', async () => {
  await submitSignIn('not the password');

  const message = await screen.findByText(/email or password/i);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message.props.children);
});

test('the user stays signed in after a restart', async () => {
  await signIn();

  screen.unmount();
  launchApp(server);

  expect(await findHeading('Your résumé')).toBeOnTheScreen();
});

test('signing out removes the refresh token and the stored data of the user', async () => {
  const user = await signInAndOut();

  expect(secureItems.has('refreshToken')).toBe(false);
  expect(dumpStorage()).not.toContain(user.id);
});

test('signing out deletes the documents that were shared', async () => {
  const uri = getTemporaryFileUri('contract.pdf');
  writeTemporaryFile(uri, new ArrayBuffer(1));

  await signInAndOut();

  expect(new File(uri).exists).toBe(false);
});
