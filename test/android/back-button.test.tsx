import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getSubmissionId } from '../../dev/fake-api/fixtures/submissions';
import { pressButton } from '../support/steps';
import { launchAppAs } from '../support/test-app';

const PATH = `/submissions/${getSubmissionId(32, 1)}`;

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('back closes only the open sheet', async () => {
  await launchAppAs('ana_bakes', PATH);
  await pressButton('Show details');
  await screen.findByText('How it was made');
  pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'More options' })).toBeOnTheScreen();
  expect(screen.queryByText('Back to basics')).toBeNull();
});

test('back closes the screen once its sheet has closed', async () => {
  await launchAppAs('ana_bakes', PATH);
  await pressButton('Show details');
  await screen.findByText('How it was made');
  pressHardwareBack();
  pressHardwareBack();

  expect(await screen.findByText('Back to basics')).toBeOnTheScreen();
});

test('back asks before it discards a typed comment', async () => {
  await launchAppAs('ana_bakes', PATH);
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Bravo');
  pressHardwareBack();

  expect(await screen.findByText('Discard your comment?')).toBeOnTheScreen();
});
