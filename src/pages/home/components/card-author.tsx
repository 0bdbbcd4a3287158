import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { Pill } from '@/shared/components/pill';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { sizes, spacing } from '@/shared/design/tokens';
import { formatAge } from '@/shared/i18n/dates';
import { openProfile } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';

type CardAuthorProps = { submission: Schemas['Submission']; onMenuPress: () => void };

export function CardAuthor({ submission, onMenuPress }: CardAuthorProps) {
  const { t } = useTranslation();
  const { author, ovenType, createdAt } = submission;
  const isOwn = useViewerId() === author.id;
  const handle = formatHandle(t, author);

  return (
    <View style={styles.row}>
      <SpringPressable role="link" onPress={() => openProfile(author.id)} style={styles.author}>
        <Avatar user={author} size={34} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {handle}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('submission.byline', {
              oven: t(`submission.ovenTypes.${ovenType}`),
              age: formatAge(t, createdAt, 'short'),
            })}
          </AppText>
        </View>
        {isOwn && (
          <Pill isSmall label={t('home.card.you')} color="primary" fill="primaryContainer" />
        )}
      </SpringPressable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('home.card.menu', { handle })}
        onPress={onMenuPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  author: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
