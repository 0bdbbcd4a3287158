import type { ExpoConfig } from 'expo/config';

// Native settings come from the development build or Expo Go. The slug and scheme match the root
// config, so that the QR code opens a development build of the root project.
const config: ExpoConfig = {
  name: 'Fornada',
  slug: 'fornada',
  scheme: 'fornada',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
