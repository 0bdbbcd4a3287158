import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const IsInsideSheetContext = createContext(false);

const useOpenSheetCount = create(() => 0);

export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

/** Hides the screens from screen readers for as long as the caller is mounted. */
export function useHiddenScreens() {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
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
