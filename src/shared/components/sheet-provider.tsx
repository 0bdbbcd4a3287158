import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const IsInsideSheetContext = createContext(false);

const useOpenSheets = create<{ closeHandlers: (() => void)[] }>(() => ({ closeHandlers: [] }));

export function useHasOpenSheet(): boolean {
  return useOpenSheets(({ closeHandlers }) => closeHandlers.length > 0);
}

/** Dismisses every open sheet, for a navigation that starts outside the app, such as a push tap. */
export function closeOpenSheets() {
  for (const closeSheet of useOpenSheets.getState().closeHandlers) closeSheet();
}

/** Lists a sheet as open for as long as the caller is mounted. */
export function useSheetRegistration(onClose: () => void) {
  useEffect(() => {
    useOpenSheets.setState(({ closeHandlers }) => ({ closeHandlers: [...closeHandlers, onClose] }));
    return () =>
      useOpenSheets.setState(({ closeHandlers }) => ({
        closeHandlers: closeHandlers.filter((handler) => handler !== onClose),
      }));
  }, [onClose]);
}

/** Sheets render here, so their content sees only the contexts above this provider. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const hasOpenSheet = useHasOpenSheet();

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
