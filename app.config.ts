import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.koguchi.slips';
const LAUNCH_COLOR = '#000000';
const CAMERA_PERMISSION_TEXTS = {
  en: 'Koguchi uses the camera to read the payee and amount from a receipt. Photos are deleted once read.',
  ja: 'レシートから支払先と金額を読み取るためにカメラを使います。写真は読み取り後すぐに削除されます。',
};
const UI_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: `./node_modules/@expo-google-fonts/outfit/${style}/Outfit_${style}.ttf`,
  weight: parseInt(style, 10),
}));

const config: ExpoConfig = {
  name: 'Koguchi',
  slug: 'koguchi',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: LAUNCH_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.en } },
    ja: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.ja } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // async-storage excludes its data from iCloud backup by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LAUNCH_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXTS.en,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: UI_FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Outfit', fontDefinitions: UI_FONTS }] },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: LAUNCH_COLOR },
    ],
    './plugins/withDurableStorage',
    './plugins/withOfflineRelease',
  ],
};

export default config;
