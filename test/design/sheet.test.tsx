import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { MenuSheet } from '@/shared/components/menu-sheet';
import { SheetProvider } from '@/shared/components/sheet-provider';
import { i18n } from '@/shared/i18n/i18n';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <I18nextProvider i18n={i18n}>
          <SheetProvider>{children}</SheetProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

function SheetOwner() {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Button label="More" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        accessibilityLabel="Options"
        actions={[{ label: 'Block', onPress: () => setOpenSheet('confirmation') }]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title="Block this baker?"
        confirm={{ label: 'Confirm', onPress: closeSheet }}
      />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<SheetOwner />, { wrapper: Providers });
  await pressButton('More');
});

afterEach(() => jest.useRealTimers());

test('an open sheet hides the screen from screen readers', () => {
  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('the backdrop closes the sheet', async () => {
  await pressButton('Close');

  expect(screen.queryByText('Block')).toBeNull();
  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('a sheet that opens while another closes stays open', async () => {
  await pressButton('Block');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  expect(screen.queryByText('Block')).toBeNull();
});

test('a closed sheet opens again', async () => {
  await pressButton('Cancel');
  await pressButton('More');

  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('a sheet is removed when its owner unmounts', async () => {
  screen.rerender(<></>);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Block')).toBeNull();
});
