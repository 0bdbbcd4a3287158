import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, user } from './test-app';

export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const findEnabledButton = (name) => screen.findByRole('button', { name, disabled: false });
export const findHomeTab = () => screen.findByRole('tab', { name: 'Challenge' });
export const findWelcomeScreen = () => findButton('Continue with email');

export async function pressButton(name: string | RegExp) {
  await user.press(await findButton(name));
}

export async function pressWhenEnabled(name: string | RegExp, pressCount = 1) {
  const button = await findEnabledButton(name);
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
}

export async function openTab(name: string) {
  await user.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function signIn(email: string, password = 'Fornada1') {
  await launchApp('/email');
  await user.press(await screen.findByRole('tab', { name: 'Sign in' }));
  await fillField('Email', email);
  await fillField('Password', password);
  await pressWhenEnabled('Sign in');
}
