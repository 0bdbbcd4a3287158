import { render, screen, userEvent } from '@testing-library/react-native';

import { AppleButton } from '@/modules/apple-button';

jest.mock('expo-apple-authentication', () => {
  const { Text } = jest.requireActual('react-native');
  return {
    AppleAuthenticationButton: ({ onPress }) => <Text onPress={onPress}>System button</Text>,
    AppleAuthenticationButtonStyle: {},
    AppleAuthenticationButtonType: {},
  };
});

test.each([
  [false, 1],
  [true, 0],
])('with isDisabled=%s, a press calls onPress %i times', async (isDisabled, callCount) => {
  const onPress = jest.fn();
  render(<AppleButton label="Apple" isLoading={false} isDisabled={isDisabled} onPress={onPress} />);
  await userEvent.press(screen.getByText('System button'));
  expect(onPress).toHaveBeenCalledTimes(callCount);
});
