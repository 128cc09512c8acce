import { onlineManager } from '@tanstack/react-query';
import { i18n } from '../core/i18n/i18n';

// TanStack Query follows the browser's events, but assumes a connection at start-up.
onlineManager.setOnline(navigator.onLine);

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
