import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/theme/palette.json';

const APPLICATION_ID = 'com.farelane.app';
const LOCATION_PURPOSE = {
  en: 'Farelane uses your location to set your pickup point and to find restaurants near you.',
  zh: 'Farelane 需要使用你的位置来确定上车点和查找附近的餐厅。',
};
const CAMERA_PURPOSE = {
  en: 'Farelane uses the camera to photograph receipts for your expense claims.',
  zh: 'Farelane 需要使用相机拍摄报销票据。',
};
const PHOTOS_PURPOSE = {
  en: 'Farelane adds the receipt photos that you choose to your expense claims.',
  zh: 'Farelane 需要将你选择的票据照片添加到报销单。',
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
  primaryColor: palette.light.header,
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The system's pickers grant access to the chosen file, and shared files are in the app's cache.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: palette.light.header,
    },
  },
  locales: {
    en: {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en,
        NSCameraUsageDescription: CAMERA_PURPOSE.en,
        NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE.en,
      },
    },
    'zh-Hans': {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.zh,
        NSCameraUsageDescription: CAMERA_PURPOSE.zh,
        NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE.zh,
      },
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'], supportsRTL: false }],
    ['expo-status-bar', { style: 'light' }],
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
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE.en,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PURPOSE.en,
        cameraPermission: CAMERA_PURPOSE.en,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
