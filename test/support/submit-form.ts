import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './steps';
import { services, user } from './test-app';

export const INGREDIENTS = 'Tipo 00, San Marzano, basil';
export const SUBMIT_LABEL = 'Submit your pizza';

/** Picks `file:///library/<name>` for each name, and waits until every conversion has ended. */
export async function pickPhotos(...names: string[]) {
  services.controls.setPickedPhotos(names.map((name) => `file:///library/${name}`));
  await pressButton('Library');
  await screen.findByText(/^[1-4] of 4$/);
  await waitFor(() => expect(screen.queryAllByLabelText(/^Preparing photo/).length).toBe(0));
}

export async function fillText() {
  await fillField('Ingredients', INGREDIENTS);
  await user.press(screen.getByRole('radio', { name: 'Wood-fired' }));
}

/** Makes the form complete, with the photos a.jpg and b.jpg. */
export async function fillForm() {
  await pickPhotos('a.jpg', 'b.jpg');
  await fillText();
}

export async function expectFormIntact() {
  expect(await screen.findByText('2 of 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(INGREDIENTS);
  expect(screen.getByRole('radio', { name: 'Wood-fired' })).toBeChecked();
}
