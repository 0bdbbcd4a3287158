import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { sizes, spacing } from '@/shared/design/tokens';
import { formatAge } from '@/shared/i18n/dates';
import { openProfile } from '@/shared/lib/navigation';

type SubmissionAuthorProps = { submission: Schemas['Submission']; isCompact?: boolean };

/** The author, the oven type and the age of a submission, as a link to the author's profile. */
export function SubmissionAuthor({ submission, isCompact = false }: SubmissionAuthorProps) {
  const { t } = useTranslation();
  const { author, ovenType, createdAt } = submission;
  const formatByline = (ageStyle: 'short' | 'long') =>
    t('submission.byline', {
      oven: t(`submission.ovenTypes.${ovenType}`),
      age: formatAge(t, createdAt, ageStyle),
    });

  return (
    <SpringPressable
      role="link"
      accessibilityHint={t('submission.openProfile')}
      onPress={() => openProfile(author.id)}
      style={[styles.link, isCompact && styles.compactLink]}
    >
      <Avatar user={author} size={isCompact ? 34 : sizes.touchTarget} />
      <View style={styles.text}>
        <AppText variant={isCompact ? 'bodyStrong' : 'heading'} numberOfLines={1}>
          {formatHandle(t, author)}
        </AppText>
        <AppText variant="caption" color="textSecondary" accessibilityLabel={formatByline('long')}>
          {formatByline(isCompact ? 'short' : 'long')}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  compactLink: { gap: spacing.sm },
  text: { flexShrink: 1 },
});
