import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useCastVote } from '@/entities/submission';
import { formatHandle } from '@/entities/user';
import { hasErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { showToast } from '@/shared/components/toast';
import { corners } from '@/shared/design/tokens';
import { translateError } from '@/shared/i18n/error-message';
import { useWriteError } from '@/shared/i18n/use-write-error';
import { VerificationSheet } from '@/widgets/verification-sheet';
import { useVoteStatus } from '../hooks/use-vote-status';
import { VOTE_STATUS_ICONS } from './vote-button';

type VoteSheetProps = { submission: Schemas['Submission']; onClose: () => void };

/** Confirms and casts a vote, with email verification in between when the server requires it. */
export function VoteSheet({ submission, onClose }: VoteSheetProps) {
  const { t } = useTranslation();
  const status = useVoteStatus(submission);
  const voteMutation = useCastVote();
  const [isVerifying, setIsVerifying] = useState(false);
  const errorMessage = useWriteError(voteMutation.error);
  const [coverPhoto] = submission.photos;

  function castVote() {
    setIsVerifying(false);
    voteMutation.mutate(submission.id, { onSuccess: handleSuccess, onError: handleError });
  }

  function handleSuccess({ voteCount }: Schemas['VoteResult']) {
    onClose();
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(t('submission.vote.counted', { count: voteCount }));
  }

  function handleError(error: Error) {
    if (hasErrorCode(error, 'email_unverified')) {
      setIsVerifying(true);
    } else if (hasErrorCode(error, 'challenge_closed', 'not_found')) {
      onClose();
      showToast(translateError(t, error));
    }
  }

  if (isVerifying) return <VerificationSheet isOpen onClose={onClose} onVerified={castVote} />;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      illustration={
        coverPhoto && <RemotePhoto photo={coverPhoto} size="feed" style={styles.photo} />
      }
      title={t('submission.vote.question')}
      error={errorMessage}
      confirm={{
        label:
          status === 'available'
            ? t('submission.vote.confirm', { handle: formatHandle(t, submission.author) })
            : t(`submission.vote.status.${status}`),
        icon: VOTE_STATUS_ICONS[status],
        isLoading: voteMutation.isPending,
        isDisabled: status !== 'available',
        onPress: castVote,
      }}
      cancel={{ label: t('submission.vote.cancel') }}
    />
  );
}

const styles = StyleSheet.create({ photo: { ...corners.full, width: 104, height: 104 } });
