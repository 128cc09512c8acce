/// <reference types="node" />
import { createRequire } from 'node:module';
import type { ExpoConfig } from 'expo/config';

const resolveModule = createRequire(__filename).resolve;

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.stylistbooking';

const REGULAR_FONT_PATH = resolveModule(
  '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
);
const BOLD_FONT_PATH = resolveModule(
  '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
);

const config: ExpoConfig = {
  name: 'Stylist Booking',
  slug: 'freelance-stylist-booking',
  scheme: 'stylistbooking',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, allowBackup: false },
  web: { output: 'single', lang: 'ja' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { photosPermission: 'Choose a photo for your résumé or salon.' }],
    // Android draws kanji in their Chinese forms unless the system language is Japanese.
    [
      'expo-font',
      {
        android: {
          fonts: [
            {
              fontFamily: 'Noto Sans JP',
              fontDefinitions: [
                { path: REGULAR_FONT_PATH, weight: 400 },
                { path: BOLD_FONT_PATH, weight: 700 },
              ],
            },
          ],
        },
      },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
