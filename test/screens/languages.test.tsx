import { screen } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';
import { launchApp, launchAppAs, restartApp, user } from '../support/test-app';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), useLocales: jest.fn() }));

function setDeviceLanguage(languageTag: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }]);
  jest.mocked(useLocales).mockReturnValue([{ languageTag }]);
}

async function chooseLanguage(name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }));
}

beforeEach(() => {
  setDeviceLanguage('en-US');
});

test.each([
  ['pt-AO', 'Palavra-passe'],
  ['pt', 'Senha'],
  ['de-AT', 'Passwort'],
  ['ga-IE', 'Password'],
])('a device set to %s labels the password field %s', async (languageTag, expectedLabel) => {
  setDeviceLanguage(languageTag);
  await launchApp('/email');
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a chosen language replaces the texts on screen at once', async () => {
  await launchAppAs('jonas', '/settings/language');
  await chooseLanguage('Deutsch');
  expect(screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  await launchAppAs('jonas', '/settings/language');
  await chooseLanguage('Italiano');
  await restartApp('/');
  expect(await screen.findByRole('tab', { name: 'Classifica' })).toBeOnTheScreen();
});

test('the device default undoes a choice', async () => {
  setDeviceLanguage('fr-CA');
  await launchAppAs('jonas', '/settings/language');
  await chooseLanguage('Español');
  await chooseLanguage(/^Idioma del teléfono/);
  expect(screen.getByRole('heading', { name: 'Langue' })).toBeOnTheScreen();
});
