import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { applyBrowserPatches } from './services/browser/browser-patches';
import { createBrowserServices } from './services/browser/browser-services';
import { createPhoneServices } from './services/phone-services';

if (Platform.OS === 'web') {
  applyBrowserPatches();
  void createBrowserServices().then(registerApp);
} else {
  registerApp(createPhoneServices());
}
