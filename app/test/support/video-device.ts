import { beforeEach, jest } from '@jest/globals';
import { PermissionsAndroid } from 'react-native';
import { device, resetDevice } from '../native-mocks/webrtc';

/** Starts each test with a phone that has a camera and grants what `device.permissions` allows. */
export function setUpVideoDevice() {
  beforeEach(() => {
    resetDevice();
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
      const name = permission === PermissionsAndroid.PERMISSIONS.CAMERA ? 'camera' : 'microphone';
      return device.permissions[name] ? 'granted' : 'denied';
    });
  });
}
