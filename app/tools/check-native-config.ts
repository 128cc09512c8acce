// Fails if a store build declares a permission that the app does not use, or allows cleartext.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import configPlugins, { type AndroidManifest, type InfoPlist } from 'expo/config-plugins.js';
import packageLock from '../../package-lock.json' with { type: 'json' };
import en from '../locales/en.json' with { type: 'json' };
import ja from '../locales/ja.json' with { type: 'json' };
import { REPOSITORY_DIRECTORY, runExpoForStore } from './expo-cli';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

/** docs/phone-builds.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.BLUETOOTH',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

function introspectNativeFiles(): NativeFiles {
  const output = runExpoForStore(['config', '--type', 'introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: NativeFiles } })._internal.modResults;
}

/** Gradle merges these into the app's manifest, which introspection does not do. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) =>
      path.join(REPOSITORY_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function checkIos({ infoPlist, entitlements }: NativeFiles['ios']): void {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(Object.fromEntries(usageTexts), en.ios);
  assert.deepEqual(Object.keys(ja.ios), Object.keys(en.ios));
  assert.deepEqual(entitlements, { 'aps-environment': 'production' });
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
}

async function checkAndroid({ manifest }: NativeFiles['android']): Promise<void> {
  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);

  // Android refuses cleartext traffic unless one of these two attributes allows it.
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:usesCleartextTraffic'], undefined);
  assert.equal(attributes['android:networkSecurityConfig'], undefined);
  assert.equal(attributes['android:allowBackup'], 'false');
}

function checkHttpsRequirement(): void {
  for (const apiUrl of ['', 'http://booking.example.com']) {
    assert.throws(
      () => runExpoForStore(['config'], { EXPO_PUBLIC_API_URL: apiUrl }),
      /requires an https EXPO_PUBLIC_API_URL/,
    );
  }
}

const { ios, android } = introspectNativeFiles();
checkIos(ios);
await checkAndroid(android);
checkHttpsRequirement();
console.log('The store build declares only the expected permissions, and no cleartext traffic.');
