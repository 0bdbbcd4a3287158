import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCreateComment } from '@/entities/comment';
import type { Schemas } from '@/shared/api/schemas';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { IconButton } from '@/shared/components/icon-button';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { sizes, spacing, typography } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';
import { ComposerStatus } from './composer-status';

type CommentComposerProps = {
  submissionId: string;
  shouldConfirmDiscard: boolean;
  onSent: (comment: Schemas['Comment']) => void;
};

export function CommentComposer({
  submissionId,
  shouldConfirmDiscard,
  onSent,
}: CommentComposerProps) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { mutate: createComment, isPending, error, reset } = useCreateComment(submissionId);
  const [text, setText] = useState('');
  const length = countCodePoints(text);
  const canSend = isOnline && length > 0 && length <= INPUT_LIMITS.commentLength;

  function changeText(newText: string) {
    setText(newText);
    if (error) reset();
  }

  function sendComment() {
    createComment(text, {
      onSuccess: (comment) => {
        // What was typed while the request was pending stays in the input.
        setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
        AccessibilityInfo.announceForAccessibility(t('comments.composer.sent'));
        onSent(comment);
      },
    });
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.sm }]}>
      {length > 0 && <ComposerStatus length={length} error={error} />}
      <View style={styles.row}>
        <TextInput
          multiline
          value={text}
          onChangeText={changeText}
          aria-label={t('comments.composer.label')}
          placeholder={t('comments.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={styles.input}
        />
        {isPending ? (
          <ActivityIndicator
            aria-label={t('comments.composer.sending')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('comments.composer.send')}
            isDisabled={!canSend}
            onPress={sendComment}
          />
        )}
      </View>
      <DiscardGuard
        isEnabled={shouldConfirmDiscard && length > 0}
        title={t('comments.discard.title')}
        body={t('comments.discard.body')}
        discardLabel={t('comments.discard.confirm')}
        keepLabel={t('comments.discard.cancel')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    borderRadius: sizes.touchTarget / 2,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
