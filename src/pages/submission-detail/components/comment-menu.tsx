import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteComment } from '@/entities/comment';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { useWriteError } from '@/shared/i18n/use-write-error';
import { useViewerId } from '@/shared/session/session-store';
import { SafetyMenu } from '@/widgets/safety-menu';
import { formatCommentBody } from '../model/comment-body';

type Comment = Schemas['Comment'];

/** Offers to delete the viewer's own comment, and to report or block for anyone else's. */
export function CommentMenu({
  comment,
  onClose,
}: {
  comment: Comment | null;
  onClose: () => void;
}) {
  const viewerId = useViewerId();
  if (comment && comment.author.id === viewerId) {
    return <DeleteCommentSheet comment={comment} onClose={onClose} />;
  }
  return (
    <SafetyMenu
      target={comment && { type: 'comment', id: comment.id, author: comment.author }}
      onClose={onClose}
    />
  );
}

function DeleteCommentSheet({ comment, onClose }: { comment: Comment; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { mutate: deleteComment, isPending, error } = useDeleteComment();
  const errorMessage = useWriteError(error);

  function handleSuccess() {
    onClose();
    showToast(t('comments.delete.done'));
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('comments.delete.title')}
      error={errorMessage}
      confirm={{
        label: t('comments.delete.confirm'),
        variant: 'destructive',
        isLoading: isPending,
        isDisabled: !isOnline,
        onPress: () => deleteComment(comment, { onSuccess: handleSuccess }),
      }}
    >
      <View style={styles.quote}>
        <AppText numberOfLines={3}>{formatCommentBody(comment.body)}</AppText>
      </View>
    </ConfirmSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { ...corners.lg, padding: spacing.lg, backgroundColor: colors.surface },
}));
