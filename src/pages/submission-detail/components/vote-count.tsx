import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { spacing } from '@/shared/design/tokens';

// Both play after the vote sheet has started to leave. Reanimated skips them under reduced motion.
const SHEET_EXIT_MS = 150;
const heartEntering = ZoomIn.delay(SHEET_EXIT_MS).springify().dampingRatio(0.45);
const countEntering = FadeInDown.delay(SHEET_EXIT_MS);

export function VoteCount({ voteCount, hasVoted }: { voteCount: number; hasVoted: boolean }) {
  const { t } = useTranslation();
  return (
    <LayoutAnimationConfig skipEntering>
      <View
        accessible
        role="img"
        aria-label={t('common.votes', { count: voteCount })}
        style={styles.column}
      >
        <View style={styles.row}>
          {hasVoted && (
            <Animated.View entering={heartEntering}>
              <Icon name="heart" color="primary" />
            </Animated.View>
          )}
          <Animated.View key={voteCount} entering={countEntering}>
            <AppText variant="title" color={hasVoted ? 'primary' : 'textPrimary'}>
              {t('common.number', { value: voteCount })}
            </AppText>
          </Animated.View>
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('submission.voteUnit', { count: voteCount })}
        </AppText>
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
