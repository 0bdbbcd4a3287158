import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { spacing } from '@/shared/design/tokens';

export function FormHeading({ title, body }: { title: string; body: string }) {
  return (
    <View style={styles.heading}>
      <AppText isHeader variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
