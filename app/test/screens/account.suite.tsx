import { expect, jest, test } from '@jest/globals';
import {
  createColleague,
  createHairdresser,
  createSalon,
} from '@stylist/server/test/support/builders';
import { PASSWORD, SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { secureItems } from '../native-mocks/secure-store';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { fillField, findHeading, pressButton } from '../support/user-actions';

test('the personal data reaches the share sheet as UTF-8', async () => {
  await launchAppAs(server, await createHairdresser(server), '/settings');

  await pressButton(/Download my data/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  const data = JSON.parse(Buffer.from(await new File(uri).bytes()).toString());
  expect(data.profile.name).toBe(SAMPLE_PROFILE.name);
});

test('an invitation code reaches the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { staff } = await createSalon(server);
  await launchAppAs(server, staff, '/salon/team');
  await pressButton('Invite a colleague');

  await pressButton('Share invitation');

  const code = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) }),
  );
});

test('removal from the salon opens the Salon tab', async () => {
  const salon = await createSalon(server);
  const colleague = await createColleague(server, salon);
  await launchAppAs(server, colleague, '/salon/team');
  await findHeading('Members');

  await salon.staff.delete(`/team/members/${colleague.id}`);

  expect(await findHeading('Create or join a salon')).toBeOnTheScreen();
});

test('deleting the account removes the refresh token', async () => {
  await launchAppAs(server, await createHairdresser(server), '/settings/delete-account');

  await pressButton('Continue to delete');
  await fillField('Password', PASSWORD);
  await pressButton('Delete permanently');

  await findHeading('Sign in');
  expect(secureItems.has('refreshToken')).toBe(false);
});
