import type { ExpoConfig } from 'expo/config';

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
  },
  android: {
    package: 'app.checkridestudy',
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
    [
      'expo-splash-screen',
      { image: '../app/assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    // SecureStore's own backup rules would leave the database out of Android's device backup.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera is used to record walk-arounds and flights, and to photograph your cockpit. They stay on this phone unless you share them.',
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
          'Your location is used to record a flight track, only after you tap Start. It stays on this phone.',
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

export default config;
