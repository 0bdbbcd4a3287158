import { renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useKeyboardOverlap } from '@/shared/components/sheet-hooks';

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };

function Insets({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

test.each([
  [true, INSETS.bottom],
  [false, 0],
])(
  'with keyboard isVisible=%s, a sheet gets %i of bottom padding',
  (isVisible, expectedPadding) => {
    jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible }));

    expect(renderHook(useKeyboardOverlap, { wrapper: Insets }).result.current).toBe(
      expectedPadding,
    );
  },
);
