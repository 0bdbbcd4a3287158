import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';

export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {!!title && (
        <AppText isHeader variant="smallStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 6 },
  title: { paddingHorizontal: spacing.xs },
  rows: { ...corners.lg, overflow: 'hidden', backgroundColor: colors.surface },
}));
