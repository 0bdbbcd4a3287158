import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CAMERA_PHOTO_URI } from '../support/fake-services';
import { clearFeed } from '../support/lists';
import { fillField, pressButton } from '../support/steps';
import {
  expectFormIntact,
  fillForm,
  fillText,
  INGREDIENTS,
  pickPhotos,
  SUBMIT_LABEL,
} from '../support/submit-form';
import { api, launchAppAs, restartApp, services } from '../support/test-app';

const getDraftKey = () => `draft:${api.getUserByHandle('jonas').id}`;
const listSavedUris = () => [...services.controls.savedPhotos.values()];

/** Submits, and returns the URI that each uploaded file was copied from, in upload order. */
async function submitAndListUploadedUris() {
  const urisByPath = new Map(services.controls.savedPhotos);
  const createUploadBody = jest.spyOn(services.photoFiles, 'createUploadBody');
  await pressButton(SUBMIT_LABEL);
  await screen.findByRole('button', { name: 'Your pizza' });
  return createUploadBody.mock.calls.map(([uri]) =>
    urisByPath.get(uri.replace('file:///documents/', '')),
  );
}

async function returnFromBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  clearFeed();
  await launchAppAs('jonas', '/submit');
});

describe('form', () => {
  test('Submit on an empty form names what is missing', async () => {
    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
    expect(screen.getByText('Tell us what’s on your pizza.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the oven you baked it in.')).toBeOnTheScreen();
  });

  test('the errors clear as the form is completed', async () => {
    await pressButton(SUBMIT_LABEL);

    await fillForm();

    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  test('the counter counts an emoji as one character', async () => {
    await fillField('Ingredients', '🍕'.repeat(500));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  test('an overlong description is reported and not sent', async () => {
    await fillForm();
    await fillField('Description', '🍕'.repeat(1001));

    await pressButton(SUBMIT_LABEL);

    await screen.findByText(/^Almost there/);
    expect(screen.getByText('That’s 1 character too many.')).toBeOnTheScreen();
    expect(api.getRequests('POST /media')).toHaveLength(0);
  });
});

describe('photos', () => {
  test('four photos are the limit', async () => {
    await pickPhotos('a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg');

    expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
  });

  test('a failed conversion marks that photo and keeps the others and the text', async () => {
    services.controls.failConversion('file:///library/b.jpg');
    await fillText();

    await pickPhotos('a.jpg', 'b.jpg', 'c.jpg');

    expect(screen.getByLabelText(/^Photo \d couldn’t be added$/)).toBeOnTheScreen();
    await expectFormIntact();
  });

  test('a marked photo blocks the upload', async () => {
    services.controls.failConversion('file:///library/b.jpg');
    await fillText();
    await pickPhotos('a.jpg', 'b.jpg');

    await pressButton(SUBMIT_LABEL);

    await screen.findByText(/^Almost there/);
    expect(api.getRequests('POST /media')).toHaveLength(0);
  });

  test('only converted photos are uploaded, whatever their file names say', async () => {
    services.controls.failConversion('file:///library/b.jpg');
    await fillText();
    await pickPhotos('heic-bytes.jpg', 'b.jpg', 'c.png');
    await pressButton('Remove photo 3');

    expect(await submitAndListUploadedUris()).toEqual([
      'file:///library/heic-bytes.jpg.converted.jpg',
      'file:///library/c.png.converted.jpg',
    ]);
  });

  test('the chosen cover is uploaded first', async () => {
    await fillForm();

    await pressButton('Make photo 2 the cover');

    expect(await submitAndListUploadedUris()).toEqual([
      'file:///library/b.jpg.converted.jpg',
      'file:///library/a.jpg.converted.jpg',
    ]);
  });

  test('removing a photo deletes its file', async () => {
    await pickPhotos('a.jpg', 'b.jpg');

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');

    await screen.findByText('1 of 4');
    expect(listSavedUris()).toEqual(['file:///library/b.jpg.converted.jpg']);
  });

  test('the camera adds the photo that is used, not the one that is retaken', async () => {
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Use photo');

    await screen.findByText('1 of 4');
    expect(listSavedUris()).toEqual([`${CAMERA_PHOTO_URI}.converted.jpg`]);
  });

  test('the flash button steps through its modes', async () => {
    await pressButton('Camera');

    await pressButton('Flash off');
    await pressButton('Flash auto');

    expect(screen.getByRole('button', { name: 'Flash on' })).toBeOnTheScreen();
  });

  test('a picker that fails can be opened again', async () => {
    jest.spyOn(services.photoLibrary, 'pickPhotos').mockRejectedValueOnce(new Error('Failed'));
    await pressButton('Library');

    await pressButton('Try again');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('a denied camera offers Settings', async () => {
    services.controls.setPermission('camera', 'denied');
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a denied camera leaves the library available', async () => {
    services.controls.setPermission('camera', 'denied');
    await pressButton('Camera');

    await pressButton('Choose from library');

    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  test('a denied library leaves the camera available', async () => {
    services.controls.setPermission('library', 'denied');
    await pressButton('Library');

    await pressButton('Use the camera');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test.each([
    ['camera', 'Camera', 'Fit your pizza in the square'],
    ['library', 'Library', '1 of 4'],
  ] as const)('the %s opens on return with permission', async (name, label, expectedText) => {
    services.controls.setPermission(name, 'denied');
    await pressButton(label);
    await pressButton('Open Settings');

    services.controls.setPermission(name, 'granted');
    await returnFromBackground();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  test('it returns after the app is killed', async () => {
    await fillForm();

    await restartApp('/submit');

    await expectFormIntact();
  });

  test('another account sees none', async () => {
    await fillForm();
    await screen.unmountAsync();

    await launchAppAs('ana_bakes', '/submit');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue('');
    expect(screen.getByText('0 of 4')).toBeOnTheScreen();
  });

  test('its photos are stored as relative paths', async () => {
    await pickPhotos('a.jpg');

    const { draft } = JSON.parse(await AsyncStorage.getItem(getDraftKey()));

    expect(draft.photos).toEqual([{ path: `${api.getUserByHandle('jonas').id}/1.jpg`, key: null }]);
  });

  test('its text survives the loss of the photo files', async () => {
    await fillForm();
    services.controls.savedPhotos.clear();

    await restartApp('/submit');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue(INGREDIENTS);
    expect(screen.getByText('0 of 4')).toBeOnTheScreen();
  });

  test.each([
    ['invalid JSON', '{"version":', ''],
    ['an unknown version', '{"version":99,"draft":{"ingredients":"Basil"}}', ''],
    ['one invalid field', '{"version":1,"draft":{"ingredients":"Basil","ovenType":7}}', 'Basil'],
  ])('a stored value with %s still opens the form', async (_name, json, expectedText) => {
    await AsyncStorage.setItem(getDraftKey(), json);

    await restartApp('/submit');

    expect(await screen.findByLabelText('Ingredients')).toHaveDisplayValue(expectedText);
  });

  test('a saved change is confirmed', async () => {
    await fillField('Ingredients', INGREDIENTS);

    expect(await screen.findByText(/^Draft saved/)).toBeOnTheScreen();
  });

  test('a failed save is reported', async () => {
    await screen.findByLabelText('Ingredients');
    const setItem = jest.mocked(AsyncStorage.setItem);

    await setItem.withImplementation(
      () => Promise.reject(new Error('The disk is full')),
      () => fillField('Ingredients', INGREDIENTS),
    );

    expect(await screen.findByText(/^We couldn’t save your draft/)).toBeOnTheScreen();
  });

  test('a confirmed discard erases its text and photos', async () => {
    await fillForm();
    await pressButton('Discard draft');
    await screen.findByText('Discard this draft?');

    await pressButton('Discard draft');

    await waitFor(() => expect(listSavedUris()).toEqual([]));
    expect(await AsyncStorage.getItem(getDraftKey())).toBeNull();
  });

  test('a declined discard keeps it', async () => {
    await fillForm();
    await pressButton('Discard draft');

    await pressButton('Keep draft');

    await expectFormIntact();
  });
});
