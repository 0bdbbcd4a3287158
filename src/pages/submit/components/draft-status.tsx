import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { InlineAlert } from '@/shared/components/inline-alert';
import { spacing } from '@/shared/design/tokens';

export function DraftStatus({ hasSaveFailed }: { hasSaveFailed: boolean }) {
  const { t } = useTranslation();
  if (hasSaveFailed) return <InlineAlert message={t('submit.draft.saveFailed')} />;
  return (
    <View style={styles.status}>
      <Icon name="checkmark-circle" size={16} color="success" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('submit.draft.saved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -spacing.xs },
  text: { flex: 1 },
});
