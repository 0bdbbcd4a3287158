import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { MAX_HEADER_FONT_SCALE } from '@/shared/components/screen-header';
import { spacing } from '@/shared/design/tokens';

export function DraftStatus() {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <Icon name="checkmark-circle" size={14} color="success" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.text}
      >
        {t('submit.draft.saved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
