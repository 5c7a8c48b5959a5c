import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/theme/palette.json';

const APPLICATION_ID = 'com.farelane.app';
const LOCATION_PURPOSE = {
  en: 'Farelane uses your location to set your pickup point and to find restaurants near you.',
  zh: 'Farelane 需要使用你的位置来确定上车点和查找附近的餐厅。',
};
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
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
    'zh-Hans': { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.zh } },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 220, backgroundColor: palette.light.header },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: false,
        isAndroidMotionActivityEnabled: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
