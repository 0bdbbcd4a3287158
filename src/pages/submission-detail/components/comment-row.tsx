import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { sizes, spacing } from '@/shared/design/tokens';
import { formatAge } from '@/shared/i18n/dates';
import { openProfile } from '@/shared/lib/navigation';
import { formatCommentBody } from '../model/comment-body';

const AVATAR_SIZE = 32;
const TEXT_INDENT = AVATAR_SIZE + spacing.md;

type CommentRowProps = {
  comment: Schemas['Comment'];
  onOpenMenu: (comment: Schemas['Comment']) => void;
};

export const CommentRow = memo(function CommentRow({ comment, onOpenMenu }: CommentRowProps) {
  const { t } = useTranslation();
  const handle = formatHandle(t, comment.author);

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <SpringPressable
          role="link"
          accessibilityHint={t('submission.openProfile')}
          onPress={() => openProfile(comment.author.id)}
          style={styles.author}
        >
          <View style={styles.avatar}>
            <Avatar user={comment.author} size={AVATAR_SIZE} />
          </View>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.handle}>
            {handle}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            accessibilityLabel={formatAge(t, comment.createdAt, 'long')}
          >
            {formatAge(t, comment.createdAt, 'short')}
          </AppText>
        </SpringPressable>
        <AppText style={styles.body}>{formatCommentBody(comment.body)}</AppText>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('comments.options', { handle })}
        onPress={() => onOpenMenu(comment)}
      />
    </View>
  );
});

// The link is a full touch target, so the body moves up over its bottom padding.
const AUTHOR_PADDING_BOTTOM = spacing.lg;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  content: { flex: 1, alignItems: 'flex-start' },
  author: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingTop: 7,
    paddingBottom: AUTHOR_PADDING_BOTTOM,
    paddingLeft: TEXT_INDENT,
  },
  avatar: { position: 'absolute', top: spacing.sm, left: 0 },
  handle: { flexShrink: 1 },
  body: {
    alignSelf: 'stretch',
    marginTop: -AUTHOR_PADDING_BOTTOM,
    marginLeft: TEXT_INDENT,
    pointerEvents: 'none',
  },
});
