import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { spacing } from '@/shared/design/tokens';
import { openSubmission } from '@/shared/lib/navigation';
import { PhotoCarousel } from '@/widgets/photo-carousel';
import type { FeedActionHandler } from '../model/feed-action';
import { CardActions } from './card-actions';
import { CardHeader } from './card-header';

type FeedCardProps = {
  submission: Schemas['Submission'];
  isViewable: boolean;
  isVotingOpen: boolean;
  onAction: FeedActionHandler;
};

export const FeedCard = memo(function FeedCard(props: FeedCardProps) {
  const { submission, isViewable, isVotingOpen, onAction } = props;
  return (
    <View style={styles.card}>
      <CardHeader submission={submission} onMenuPress={() => onAction('menu', submission)} />
      <PhotoCarousel
        submission={submission}
        shouldPreload={isViewable}
        onPress={() => openSubmission(submission.id)}
      />
      <CardActions submission={submission} isVotingOpen={isVotingOpen} onAction={onAction} />
    </View>
  );
});

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
