import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';

type SheetHeadingProps = { title: string; body?: string; align?: 'left' | 'center' };

export function SheetHeading({ title, body, align }: SheetHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText isHeader variant="title" align={align}>
        {title}
      </AppText>
      {!!body && (
        <AppText variant="small" color="textSecondary" align={align}>
          {body}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
