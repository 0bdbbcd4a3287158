import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';

export type FieldLabelProps = {
  label: string;
  isOptional?: boolean;
  counter?: { length: number; maxLength: number };
};

export function FieldLabel({ label, isOptional = false, counter }: FieldLabelProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <AppText variant="smallStrong">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="textSecondary">
            {t('components.optional')}
          </AppText>
        )}
      </View>
      {counter && (
        <AppText
          variant="caption"
          color={counter.length > counter.maxLength ? 'error' : 'textSecondary'}
          aria-label={t('components.characterCount', counter)}
          style={styles.counter}
        >
          {counter.length}/{counter.maxLength}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  counter: { fontVariant: ['tabular-nums'] },
});
