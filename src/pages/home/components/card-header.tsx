import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmissionAuthor } from '@/entities/submission';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { IconButton } from '@/shared/components/icon-button';
import { Pill } from '@/shared/components/pill';
import { spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';

type CardHeaderProps = { submission: Schemas['Submission']; onMenuPress: () => void };

export function CardHeader({ submission, onMenuPress }: CardHeaderProps) {
  const { t } = useTranslation();
  const isOwn = useViewerId() === submission.author.id;

  return (
    <View style={styles.row}>
      <SubmissionAuthor submission={submission} isCompact />
      {isOwn && <Pill isSmall label={t('common.you')} color="primary" fill="primaryContainer" />}
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('home.card.menu', { handle: formatHandle(t, submission.author) })}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  menuButton: { marginLeft: 'auto' },
});
