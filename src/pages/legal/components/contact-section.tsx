import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { showToast } from '@/shared/components/toast';
import { spacing } from '@/shared/design/tokens';

export function ContactSection({ legal }: { legal: Schemas['Legal'] }) {
  const { t } = useTranslation();
  const { contactEmail: email, operatorName: name, operatorAddress: address } = legal;

  function openMailApp() {
    openURL(`mailto:${email}`).catch(() => showToast(t('settings.legal.noMailApp', { email })));
  }

  return (
    <View style={styles.section}>
      <ListGroup title={t('settings.legal.contact')}>
        <ListRow
          icon="mail-outline"
          label={t('settings.legal.writeToUs')}
          value={email}
          onPress={openMailApp}
        />
      </ListGroup>
      <AppText selectable variant="caption" color="textSecondary" style={styles.operator}>
        {t('settings.legal.operator', { name, address })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  operator: { paddingHorizontal: spacing.xs },
});
