import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp } from '../support/launch-app';
import { server } from '../support/shared-server';
import { pressButton } from '../support/user-actions';

test('a screen reader announces only the first invalid field of a submission', async () => {
  const { announceForAccessibility } = AccessibilityInfo;
  launchApp(server);

  await pressButton('Sign in');

  await waitFor(() =>
    expect(announceForAccessibility).toHaveBeenCalledWith('Email: This is required'),
  );
  expect(announceForAccessibility).not.toHaveBeenCalledWith('Password: This is required');
});
