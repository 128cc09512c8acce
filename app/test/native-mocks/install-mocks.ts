// Replaces what has native code. jest-expo already mocks the file system and the other Expo modules.
import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { inCallModule, webRtcModule } from './webrtc';

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => jest.requireActual('./fetch'));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./secure-store'));
jest.mock('react-native-mmkv', () => jest.requireActual('./mmkv'));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `stylist://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');

// The JavaScript of these two libraries runs unchanged, apart from its debug log.
Object.assign(NativeModules, { WebRTCModule: webRtcModule, InCallManager: inCallModule });
jest.mock('react-native-webrtc/lib/commonjs/Logger');

// FlashList renders only the rows that fit, and nothing has a size without a native layout pass.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
}));
