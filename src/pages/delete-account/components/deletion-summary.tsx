import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { ListGroup } from '@/shared/components/list-group';
import { spacing } from '@/shared/design/tokens';

export function DeletionSummary() {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup title={t('settings.deleteAccount.removedTitle')}>
        <View style={styles.rows}>
          <SummaryRow icon="person-outline" text={t('settings.deleteAccount.removed.profile')} />
          <SummaryRow icon="images-outline" text={t('settings.deleteAccount.removed.content')} />
          <SummaryRow icon="pizza-outline" text={t('settings.deleteAccount.removed.openWeek')} />
        </View>
      </ListGroup>
      <ListGroup title={t('settings.deleteAccount.keptTitle')}>
        <View style={styles.rows}>
          <SummaryRow icon="podium-outline" text={t('settings.deleteAccount.kept')} />
        </View>
      </ListGroup>
    </>
  );
}

function SummaryRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
