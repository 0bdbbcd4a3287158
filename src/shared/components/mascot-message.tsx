import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Mascot, type MascotMood } from '@/shared/art/mascot';
import { spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';

type MascotMessageProps = {
  mood: MascotMood;
  title: string;
  body?: string;
  action?: ButtonProps;
  mascotSize?: number;
  style?: StyleProp<ViewStyle>;
};

export function MascotMessage({
  mood,
  title,
  body,
  action,
  mascotSize = 170,
  style,
}: MascotMessageProps) {
  return (
    <View style={[styles.message, style]}>
      <Mascot mood={mood} size={mascotSize} />
      <AppText isHeader variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {!!body && (
        <AppText variant="small" color="textSecondary" align="center" style={styles.body}>
          {body}
        </AppText>
      )}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
  title: { marginTop: spacing.lg },
  body: { marginTop: spacing.xs },
  action: { marginTop: spacing.xl, paddingHorizontal: spacing.xxxl },
});
