// Adds a service worker to the exported web app, so that the app starts without a network.
// It caches only the app's own files: API responses belong to one user, and never pass through it.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../dist/web');
const MAX_FILE_BYTES = 16 * 1024 * 1024;

const { warnings } = await generateSW({
  swDest: path.join(WEB_DIRECTORY, 'service-worker.js'),
  globDirectory: WEB_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,ico}'],
  // These names contain a content hash, so the copy in the browser's HTTP cache can be used.
  dontCacheBustURLsMatching: /^_expo\//,
  maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api\/|healthz|readyz|metrics)/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});
if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
