import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https address of your server.');
}

/** expo-task-manager asks iOS for background fetch, but our only task is location. */
const withLocationOnly: ConfigPlugin = (base) =>
  withInfoPlist(base, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });

/** Gradle would merge these in from Firebase and ShortcutBadger, which expo-notifications uses. */
const PUSH_AND_BADGES = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const NAVY = '#0C131A';

const config: ExpoConfig = {
  name: 'Checkride Study',
  slug: 'checkride-study',
  version: '1.0.0',
  scheme: 'checkride',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  // Paths go by way of the parent folder so that the dev project can share this configuration.
  icon: '../app/assets/icon.png',
  ios: {
    bundleIdentifier: 'app.checkridestudy',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.checkridestudy',
    // Android's cloud backup would take videos and tracks off the phone. The app has its own backup.
    allowBackup: false,
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      ...PUSH_AND_BADGES,
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: '../app/assets/adaptive-icon.png',
      monochromeImage: '../app/assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single' },
  experiments: {
    reactCompiler: true,
    // Without this, all code that two lazy screens share is loaded at launch on the web.
    chunking: { mode: 'granular' },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: '../app/assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Choose photos of your own cockpit to study from. The app never uploads them.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: '../app/assets/notification-icon.png',
        color: '#0B5670',
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera is used to record walk-arounds and flights, and to photograph your cockpit. The app never uploads them.',
        microphonePermission:
          'The microphone records the sound of your videos, only while you record one.',
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to record a flight track, only after you tap Start. The app never uploads it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
  ],
};

export default withLocationOnly(config);
