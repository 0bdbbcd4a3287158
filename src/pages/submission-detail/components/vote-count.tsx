import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedCount, VoteAnimationScope, VotedHeart } from '@/entities/submission';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { spacing } from '@/shared/design/tokens';

export function VoteCount({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation();
  const { id, voteCount, hasVoted } = submission;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.votes', { count: voteCount })}
      style={styles.column}
    >
      <VoteAnimationScope submissionId={id}>
        <View style={styles.row}>
          {hasVoted && <VotedHeart size={20} />}
          <AnimatedCount hasVoted={hasVoted}>
            <AppText variant="title" color={hasVoted ? 'primary' : 'textPrimary'}>
              {t('common.number', { value: voteCount })}
            </AppText>
          </AnimatedCount>
        </View>
      </VoteAnimationScope>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('submission.voteUnit', { count: voteCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
