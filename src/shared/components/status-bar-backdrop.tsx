import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveTheme } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

/** Keeps the status bar legible above scrolling content. Render it after the list. */
export function StatusBarBackdrop({ color = 'surface' }: { color?: ColorName }) {
  const { colors } = useActiveTheme();
  const insets = useSafeAreaInsets();

  return <View style={[styles.backdrop, { height: insets.top, backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
