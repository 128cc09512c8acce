import { beforeAll, expect, jest, test } from '@jest/globals';
import { createHairdresser, createSalon } from '@stylist/server/test/support/builders';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { device } from '../native-mocks/webrtc';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { pressButton } from '../support/user-actions';
import { setUpVideoDevice } from '../support/video-device';

setUpVideoDevice();
let openRoom: () => Promise<void>;

beforeAll(async () => {
  const hairdresser = await createHairdresser(server);
  const interview = await createInterview(hairdresser, await createSalon(server));
  openRoom = () => launchAppAs(server, hairdresser, `/interviews/${interview.id}`);
});

async function joinRoom() {
  await openRoom();
  await screen.findByText(/^Waiting for/);
}

test('the local stream is shown mirrored, above the remote surface', async () => {
  await joinRoom();

  expect(screen.UNSAFE_getByType(RTCView).props).toMatchObject({
    streamURL: 'local-stream',
    mirror: true,
    zOrder: 1,
  });
});

test('the room keeps the screen awake', async () => {
  await joinRoom();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('the Leave button releases the camera and microphone', async () => {
  await joinRoom();

  await pressButton('Leave');

  await waitFor(() => expect(device.tracks).toEqual([]));
});

test('denying only the camera leads to the settings of the phone', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.permissions.camera = false;
  await openRoom();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
