import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/design/theme';
import { radius, spacing } from '@/shared/design/tokens';
import { PANEL_OVERLAP } from '../hooks/use-photo-height';

/** The rounded area that covers the bottom of the photo. */
export function Panel({ children }: { children: ReactNode }) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.lg,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
}));
