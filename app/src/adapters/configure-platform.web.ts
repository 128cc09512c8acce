import { onlineManager } from '@tanstack/react-query';
import { i18n } from '../core/i18n/i18n';

// TanStack Query follows the browser's events, but assumes a connection at start-up.
onlineManager.setOnline(navigator.onLine);

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

// Only an exported build has a service worker, and only a secure origin can register one.
if (!__DEV__ && 'serviceWorker' in navigator) {
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch((error: unknown) => console.warn('Service worker registration failed', error));
}
