import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import englishPrompts from './src/locales/native/en.json';

const LOCALES = ['en', 'pt-PT', 'pt-BR', 'it', 'es', 'fr', 'de'];
const PRIMARY_COLOR = '#BD3F17';

/** Treats an empty variable, as .env.example ships them, as unset. */
function readSetting(name: string): string | undefined {
  const { env } = process;
  return env[name]?.trim() || undefined;
}

const applicationId = readSetting('APPLICATION_ID') ?? 'app.fornada';
const buildNumber = readSetting('BUILD_NUMBER') ?? '1';
const googleIosClientId = readSetting('GOOGLE_IOS_CLIENT_ID');

const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-router',
  'expo-font',
  'expo-image',
  'expo-apple-authentication',
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: LOCALES }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR },
  ],
  [
    'expo-camera',
    {
      cameraPermission: englishPrompts.ios.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: englishPrompts.ios.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'activity' },
  ],
  [
    'expo-build-properties',
    { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
  ],
  [
    '@sentry/react-native/expo',
    { organization: readSetting('SENTRY_ORG'), project: readSetting('SENTRY_PROJECT') },
  ],
];

if (googleIosClientId) {
  // Google returns to the app through a URL scheme that is the client id reversed.
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Fornada',
  slug: 'fornada',
  scheme: 'fornada',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LOCALES.map((locale) => [locale, `./src/locales/native/${locale}.json`]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    usesAppleSignIn: true,
    // Lets system views, such as Apple's sign-in button, use the device's language.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: readSetting('GOOGLE_SERVICES_FILE'),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Libraries and the project template declare these. The app uses none of them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins,
  extra: {
    apiBaseUrl: readSetting('API_BASE_URL'),
    release: `${applicationId}@${version}+${buildNumber}`,
    sentryDsn: readSetting('SENTRY_DSN'),
    googleWebClientId: readSetting('GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId,
  },
};

export default config;
