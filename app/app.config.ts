/// <reference types="node" />
import { createRequire } from 'node:module';
import type { ExpoConfig } from 'expo/config';
import en from './locales/en.json';
import ja from './locales/ja.json';

// Paths are absolute, because another Expo project imports this config from its own directory.
const resolvePath = createRequire(__filename).resolve;

const settings: Partial<Record<string, string>> = process.env;
const isStoreBuild = settings.APP_VARIANT === 'store';

function assertStoreSettings(): void {
  for (const name of ['APPLICATION_ID', 'EAS_PROJECT_ID']) {
    if (!settings[name]) throw new Error(`A store build requires ${name}`);
  }
  const apiUrl = settings.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A store build requires an https EXPO_PUBLIC_API_URL, received "${apiUrl}"`);
  }
}

if (isStoreBuild) assertStoreSettings();

const APPLICATION_ID = settings.APPLICATION_ID ?? 'com.example.stylistbooking';

// The values of src/ui/theme.ts, which Node cannot load because it imports React Native.
const COLORS = { primary: '#22407A', lightCanvas: '#F7F5F1', darkCanvas: '#121316' };

/** Added by the project template or by libraries, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Android draws kanji in their Chinese forms unless the system language is Japanese.
const ANDROID_FONT = {
  fontFamily: 'Noto Sans JP',
  fontDefinitions: [
    {
      path: resolvePath('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
      weight: 400,
    },
    {
      path: resolvePath('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
      weight: 700,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Stylist Booking',
  slug: 'freelance-stylist-booking',
  owner: settings.EAS_OWNER,
  scheme: 'stylistbooking',
  version: '1.0.0',
  icon: resolvePath('./assets/icon.png'),
  primaryColor: COLORS.primary,
  userInterfaceStyle: 'automatic',
  locales: { ja, en },
  extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ...en.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isStoreBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup could not be decrypted, because Keystore keys never leave the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('./assets/adaptive-icon.png'),
      monochromeImage: resolvePath('./assets/monochrome-icon.png'),
      backgroundColor: COLORS.primary,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
  },
  web: { output: 'single', lang: 'ja', favicon: resolvePath('./assets/favicon.png') },
  plugins: [
    'expo-image-picker',
    ['expo-dev-client', { addGeneratedScheme: !isStoreBuild }],
    ['expo-font', { android: { fonts: [ANDROID_FONT] } }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-notifications',
      {
        icon: resolvePath('./assets/notification-icon.png'),
        color: COLORS.primary,
        defaultChannel: 'default',
        mode: isStoreBuild ? 'production' : 'development',
      },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('./assets/splash.png'),
        imageWidth: 160,
        backgroundColor: COLORS.lightCanvas,
        dark: { image: resolvePath('./assets/splash.png'), backgroundColor: COLORS.darkCanvas },
      },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@config-plugins/react-native-webrtc',
  ],
};

export default config;
