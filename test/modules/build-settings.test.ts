import Constants from 'expo-constants';

import { readBuildSettings } from '@/modules/build-settings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function readWithAddress(apiBaseUrl) {
  Constants.expoConfig.extra = { apiBaseUrl, release: 'app.fornada@1.0.0+1' };
  return readBuildSettings();
}

test('accepts an https address and drops its trailing slash', () => {
  expect(readWithAddress('https://example.com/api/').apiBaseUrl).toBe('https://example.com/api');
});

test.each(['http://example.com', 'example.com', '', undefined])(
  'refuses the address %p and names the variable',
  (address) => {
    expect(() => readWithAddress(address)).toThrow('API_BASE_URL must be an https URL');
  },
);
