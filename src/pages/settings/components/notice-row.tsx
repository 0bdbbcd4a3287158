import { View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';

type NoticeRowProps = { icon: IconName; message: string; action: string; onPress: () => void };

/** A highlighted row of a `ListGroup` that states a problem and offers the action that fixes it. */
export function NoticeRow({ icon, message, action, onPress }: NoticeRowProps) {
  const styles = useStyles();
  return (
    <SpringPressable pressedScale={1} onPress={onPress} style={styles.row}>
      <Icon name={icon} color="primary" />
      <View style={styles.texts}>
        <AppText variant="small">{message}</AppText>
        <AppText variant="smallStrong" color="primary">
          {action}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="primary" />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
