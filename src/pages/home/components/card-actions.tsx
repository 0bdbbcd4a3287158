import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedCount, VoteAnimationScope, VotedHeart } from '@/entities/submission';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { TextButton } from '@/shared/components/text-button';
import { sizes, spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import type { FeedActionHandler } from '../model/feed-action';

const ICON_SIZE = 23;
const PRESSED_SCALE = 0.9;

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

  return (
    <View style={styles.row}>
      <SpringPressable
        aria-label={t(`home.card.${isOwn ? 'ownVotes' : voteLabel}`, { handle, count: voteCount })}
        disabled={!canVote}
        pressedScale={PRESSED_SCALE}
        onPress={() => onAction('vote', submission)}
      >
        <VoteAnimationScope submissionId={id}>
          <View style={styles.count}>
            {hasVoted ? (
              <VotedHeart size={ICON_SIZE} />
            ) : (
              <Icon
                name="heart-outline"
                size={ICON_SIZE}
                color={canVote ? 'textPrimary' : 'outline'}
              />
            )}
            <AnimatedCount hasVoted={hasVoted}>
              <AppText variant="bodyStrong" color={hasVoted ? 'primary' : 'textPrimary'}>
                {t('common.number', { value: voteCount })}
              </AppText>
            </AnimatedCount>
          </View>
        </VoteAnimationScope>
      </SpringPressable>
      <SpringPressable
        aria-label={t('home.card.comments', { handle, count: commentCount })}
        pressedScale={PRESSED_SCALE}
        onPress={() => router.navigate(`/submissions/${id}?section=comments`)}
        style={styles.count}
      >
        <Icon name="chatbubble-outline" size={ICON_SIZE} />
        <AppText variant="bodyStrong">{t('common.number', { value: commentCount })}</AppText>
      </SpringPressable>
      <TextButton
        label={t('submission.details.show')}
        aria-label={t('home.card.showDetailsLabel', { handle })}
        onPress={() => onAction('details', submission)}
        style={styles.details}
      />
    </View>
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
