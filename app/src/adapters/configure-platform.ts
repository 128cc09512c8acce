import './polyfills';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { deleteTemporaryFiles } from './temporary-files';

onlineManager.setEventListener((setOnline) =>
  addNetworkListener(({ isConnected }) => setOnline(isConnected !== false)),
);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

// A document stays behind if the app was killed while showing it.
deleteTemporaryFiles();
