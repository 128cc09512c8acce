import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // Rendering the address bar's pop-ups costs a second of CPU time per browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A spare process is discarded and started again whenever another context navigates.
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats the features that disturb input or navigation,
  // and those that contact outside servers.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream=fps=10',
      '--allow-loopback-in-peer-connection',
      // A page is too short-lived for optimizing compilers to save CPU time. Bytecode is kept for
      // the next start of the app.
      '--js-flags=--max-opt=1 --no-flush-bytecode --min-semi-space-size=32',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
