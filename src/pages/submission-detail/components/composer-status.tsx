import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@/shared/api/api-error';
import { AppText } from '@/shared/components/app-text';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { translateError } from '@/shared/i18n/error-message';
import { INPUT_LIMITS } from '@/shared/input-limits';

const maxLength = INPUT_LIMITS.commentLength;

/** The line above the input: why the comment was not or cannot be sent, and its length. */
export function ComposerStatus({ length, error }: { length: number; error: Error | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isTooLong = length > maxLength;

  function getMessage() {
    if (isTooLong) return t('comments.composer.tooLong', { maxLength });
    if (!isOnline) return t('comments.composer.offline');
    if (hasErrorCode(error, 'offline')) return t('comments.composer.notSent');
    return error ? translateError(t, error) : undefined;
  }
  const message = getMessage();
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      {!!message && (
        <AppText role="alert" variant="caption" color="error" style={styles.message}>
          {message}
        </AppText>
      )}
      <AppText
        variant="caption"
        color={isTooLong ? 'error' : 'textSecondary'}
        aria-label={t('components.characterCount', { length, maxLength })}
        style={styles.counter}
      >
        {length}/{maxLength}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  message: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
