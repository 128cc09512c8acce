import { expect, test } from '@jest/globals';
import { createHairdresser } from '@stylist/server/test/support/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { fillField, findHeading, pressButton } from '../support/user-actions';

/** Android sends the button to an open modal's window, and otherwise to the activity. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openResumeEditor() {
  await launchAppAs(server, await createHairdresser(server), '/profile');
  await pressButton(/^Edit/);
  await screen.findByLabelText('Name');
}

test('the back button leaves an unchanged form', async () => {
  await openResumeEditor();

  pressBackButton();

  expect(await findHeading('Profile')).toBeOnTheScreen();
});

test('the back button asks before it discards typed text', async () => {
  await openResumeEditor();
  await fillField('Name', '見本 太郎');

  pressBackButton();

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('the back button closes a sheet and keeps the screen below it', async () => {
  await launchAppAs(server, await createHairdresser(server), '/settings');
  await pressButton('Sign out');
  const sheetTitle = await findHeading('Sign out?');

  pressBackButton();

  expect(sheetTitle).not.toBeOnTheScreen();
  expect(await findHeading('Settings')).toBeOnTheScreen();
});
