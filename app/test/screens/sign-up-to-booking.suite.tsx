import { readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { createSalon, type TestSalon } from '@stylist/server/test/support/builders';
import {
  PASSWORD,
  SAMPLE_CONTRACT_DETAILS,
  SAMPLE_PROFILE,
} from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst } from '@stylist/server/test/support/test-clock';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import Pdf from 'react-native-pdf';
import { launchApp } from '../support/launch-app';
import { mockPickedPhoto } from '../support/photo-library';
import { layOutSeatGrid, pressCell } from '../support/seat-grid';
import { setUpTestServer } from '../support/test-server';
import { fillField, pressButton, pressControl } from '../support/user-actions';

// The search must list only this test's salon.
const server = setUpTestServer();

async function signUp() {
  await pressButton('Create an account');
  await fillField('Email', 'hanako@example.com');
  await fillField('Password', PASSWORD);
  await pressButton('Sign up');
}

async function writeResume() {
  mockPickedPhoto({ content: readFileSync(`${__dirname}/../../assets/icon.png`) });
  await pressButton('Add a photo');
  await screen.findByText('Change photo');
  await fillField('Name', SAMPLE_PROFILE.name);
  await fillField('Name in katakana', SAMPLE_PROFILE.nameKana);
  await fillField('Birth date', '1994/4/1');
  await fillField('Experience', '8');
  await fillField('Beautician licence number', SAMPLE_PROFILE.licenceNo);
  await pressButton('Save');
}

async function applyToSalon(salon: TestSalon) {
  await pressButton(new RegExp(salon.name));
  await pressButton('Apply');
  await pressButton(/^Send/);
  await pressButton('Done');
  await pressButton('Back');
}

async function offerContract({ staff }: TestSalon) {
  const { items } = await requireSuccess(staff.get('/applications'));
  await requireSuccess(staff.post(`/applications/${items[0].id}/contract`));
}

async function pickDirectoryEntry(label: string, name: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Search', name);
  await pressControl('radio', name);
}

async function signContract(salon: TestSalon) {
  const { address, bankName, branch, accountNo, legalName } = SAMPLE_CONTRACT_DETAILS;
  await pressControl('tab', /^Applications/);
  await pressButton(new RegExp(salon.name));
  await pressButton('Review and sign contract');
  await fillField('Address', address);
  await pickDirectoryEntry('Bank', bankName);
  await pickDirectoryEntry('Branch', branch);
  await fillField('Account number', accountNo);
  await pressControl('checkbox', /I agree/);
  await fillField(/^Signature/, legalName);
  await pressButton('Sign contract');
}

async function readContractPdf() {
  await pressButton('Open the signed PDF');
  const viewer = await waitFor(() => screen.UNSAFE_getByType(Pdf));
  const content = await new File(viewer.props.source.uri).text();
  await pressButton('Back');
  return content;
}

async function bookSeat() {
  await pressButton(/^Book/);
  await layOutSeatGrid();
  await pressCell('A', '10:00');
  await pressCell('A', '11:00');
  await pressButton('Confirm for ¥2,500');
  await screen.findByText('Confirmed');
}

test('a new hairdresser signs up, applies, signs, and books 10:00–11:15 for ¥2,500', async () => {
  const salon = await createSalon(server, { pricePerSlotYen: 500 });
  launchApp(server);

  await signUp();
  await writeResume();
  await applyToSalon(salon);
  await offerContract(salon);
  await signContract(salon);
  expect(await readContractPdf()).toMatch(/^%PDF-/);
  await bookSeat();

  expect((await salon.staff.get('/bookings')).body.items).toMatchObject([
    { startAt: toJst(`${TODAY} 10:00`), endAt: toJst(`${TODAY} 11:15`), priceYen: 2500 },
  ]);
});
