import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useComments } from '@/entities/comment';
import type { Schemas } from '@/shared/api/schemas';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { spacing } from '@/shared/design/tokens';
import { SubmissionMenu } from '@/widgets/submission-menu';
import { useCollapsedHeader } from '../hooks/use-collapsed-header';
import { useCommentScroll } from '../hooks/use-comment-scroll';
import { CommentComposer } from './comment-composer';
import { CommentMenu } from './comment-menu';
import { CommentRow } from './comment-row';
import { CommentsHeader } from './comments-header';
import { CommentsPlaceholder } from './comments-placeholder';
import { SubmissionSummary } from './submission-summary';
import { TopBar } from './top-bar';

type DetailContentProps = {
  submission: Schemas['Submission'];
  submissionQuery: UseQueryResult;
  isLeaving: boolean;
  onLeave: () => void;
};

export function DetailContent({
  submission,
  submissionQuery,
  isLeaving,
  onLeave,
}: DetailContentProps) {
  const insets = useSafeAreaInsets();
  const commentsQuery = useComments(submission.id);
  const refreshControl = useRefreshControl(submissionQuery, commentsQuery);
  const { isCollapsed, handleScroll } = useCollapsedHeader();
  const { listRef, scrollToComment } = useCommentScroll(commentsQuery);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [menuComment, setMenuComment] = useState<Schemas['Comment'] | null>(null);

  return (
    // The keyboard covers the bottom inset that the composer pads.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <TopBar
        author={submission.author}
        isCollapsed={isCollapsed}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      <FlashList
        ref={listRef}
        data={commentsQuery.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} onOpenMenu={setMenuComment} />}
        ListHeaderComponent={
          <View>
            <SubmissionSummary submission={submission} savedAt={submissionQuery.dataUpdatedAt} />
            <CommentsHeader commentCount={submission.commentCount} query={commentsQuery} />
          </View>
        }
        ListEmptyComponent={<CommentsPlaceholder query={commentsQuery} />}
        // Earlier comments appear where their button was, not above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <CommentComposer
        submissionId={submission.id}
        shouldConfirmDiscard={!isLeaving}
        onSent={scrollToComment}
      />
      <SubmissionMenu
        submission={submission}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onRemoved={onLeave}
      />
      <CommentMenu comment={menuComment} onClose={() => setMenuComment(null)} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
