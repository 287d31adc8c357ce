const { version } = require('./package.json');
const nativeStrings = require('./assets/locales/en.json').ios;

const APPLICATION_ID = 'com.seinpan.app';
const BACKGROUND_COLOR = '#09090B';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `A release build needs an https address in EXPO_PUBLIC_API_URL, received "${apiUrl ?? ''}"`,
  );
}

module.exports = {
  name: 'Seinpan',
  slug: 'seinpan',
  scheme: 'seinpan',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', my: './assets/locales/my.json' },
  extra: { hasAndroidMapKey: Boolean(mapsApiKey) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F07C00' },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: nativeStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: nativeStrings.NSContactsUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey }],
  ],
};
