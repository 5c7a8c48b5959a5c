import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/theme/palette.json';

const APPLICATION_ID = 'com.farelane.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Farelane',
  slug: 'farelane',
  scheme: 'farelane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: palette.light.header },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 220, backgroundColor: palette.light.header },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
