import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon, type IconName } from '@/shared/components/icon';
import { SpringPressable, type SpringPressableProps } from '@/shared/components/spring-pressable';
import { TextButton } from '@/shared/components/text-button';
import { sizes, spacing, type ColorName } from '@/shared/design/tokens';
import { openSubmission } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';
import type { FeedActionHandler } from '../model/feed-action';

type CardActionsProps = {
  submission: Schemas['Submission'];
  isVotingOpen: boolean;
  onAction: FeedActionHandler;
};

export function CardActions({ submission, isVotingOpen, onAction }: CardActionsProps) {
  const { t } = useTranslation();
  const { id, author, voteCount, commentCount, hasVoted } = submission;
  const isOwn = useViewerId() === author.id;
  const canVote = isVotingOpen && !isOwn && !hasVoted;
  const handle = formatHandle(t, author);
  const voteLabel = hasVoted ? 'voted' : 'vote';
  const outlineColor = canVote ? 'textPrimary' : 'outline';

  return (
    <View style={styles.row}>
      <CountButton
        aria-label={t(`home.card.${isOwn ? 'ownVotes' : voteLabel}`, { handle, count: voteCount })}
        icon={hasVoted ? 'heart' : 'heart-outline'}
        iconColor={hasVoted ? 'primary' : outlineColor}
        count={voteCount}
        disabled={!canVote}
        onPress={() => onAction('vote', submission)}
      />
      <CountButton
        aria-label={t('home.card.comments', { handle, count: commentCount })}
        icon="chatbubble-outline"
        count={commentCount}
        onPress={() => openSubmission(id)}
      />
      <TextButton
        label={t('submission.details.show')}
        aria-label={t('home.card.showDetailsLabel', { handle })}
        onPress={() => onAction('details', submission)}
        style={styles.details}
      />
    </View>
  );
}

type CountButtonProps = SpringPressableProps & {
  icon: IconName;
  iconColor?: ColorName;
  count: number;
};

function CountButton({ icon, iconColor, count, ...pressableProps }: CountButtonProps) {
  const { t } = useTranslation();
  return (
    <SpringPressable pressedScale={0.9} style={styles.count} {...pressableProps}>
      <Icon name={icon} size={23} color={iconColor} />
      <AppText variant="bodyStrong">{t('common.number', { value: count })}</AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  count: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  details: { marginLeft: 'auto' },
});
