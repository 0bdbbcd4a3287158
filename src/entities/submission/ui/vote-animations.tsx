import type { ReactNode } from 'react';
import Animated, { FadeInDown, LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/shared/components/icon';

// Both play once the vote sheet has uncovered them. Reanimated skips them under reduced motion.
const SHEET_EXIT_MS = 200;
const heartEntering = ZoomIn.delay(SHEET_EXIT_MS).springify().dampingRatio(0.4);
const countEntering = FadeInDown.delay(SHEET_EXIT_MS);

/** Suppresses the animations on mount, and when a list recycles the row for another submission. */
export function VoteAnimationScope(props: { submissionId: string; children: ReactNode }) {
  return (
    <LayoutAnimationConfig key={props.submissionId} skipEntering>
      {props.children}
    </LayoutAnimationConfig>
  );
}

/** Springs in when it mounts. */
export function VotedHeart({ size }: { size: number }) {
  return (
    <Animated.View entering={heartEntering}>
      <Icon name="heart" size={size} color="primary" />
    </Animated.View>
  );
}

/** Slides `children` up when the viewer's vote is added to the count that they show. */
export function AnimatedCount({ hasVoted, children }: { hasVoted: boolean; children: ReactNode }) {
  return (
    <Animated.View key={String(hasVoted)} entering={countEntering}>
      {children}
    </Animated.View>
  );
}
