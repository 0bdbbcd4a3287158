import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';
import { VoteButton } from './vote-button';

type DetailsSheetProps = {
  submission: Schemas['Submission'];
  onClose: () => void;
  onVote: () => void;
};

export function DetailsSheet({ submission, onClose, onVote }: DetailsSheetProps) {
  const { t } = useTranslation();
  const title = t('submission.details.title');
  return (
    <Sheet isOpen onClose={onClose} accessibilityLabel={title}>
      <SheetHeading title={title} />
      <DetailRow
        icon="leaf-outline"
        label={t('submission.details.ingredients')}
        text={submission.ingredients}
      />
      <DetailRow
        icon="flame-outline"
        label={t('submission.details.oven')}
        text={t(`submission.ovenTypes.${submission.ovenType}`)}
      />
      {!!submission.description && (
        <DetailRow
          icon="document-text-outline"
          label={t('submission.details.description')}
          text={submission.description}
        />
      )}
      <VoteButton submission={submission} onPress={onVote} />
    </Sheet>
  );
}

function DetailRow({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="primary" />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  icon: {
    ...corners.full,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, gap: 2 },
}));
