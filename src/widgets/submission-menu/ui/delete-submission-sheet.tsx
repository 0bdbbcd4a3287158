import { useTranslation } from 'react-i18next';
import { useDeleteSubmission } from '@/entities/submission';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useWriteError } from '@/shared/i18n/use-write-error';

type DeleteSubmissionSheetProps = {
  submissionId: string;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteSubmissionSheet({
  submissionId,
  onClose,
  onDeleted,
}: DeleteSubmissionSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: deleteSubmission, isPending, error } = useDeleteSubmission();
  const errorMessage = useWriteError(error);

  function handleSuccess() {
    onClose();
    showToast(t('submission.own.deleted'));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('submission.own.deleteTitle')}
      body={t('submission.own.deleteBody')}
      error={errorMessage}
      confirm={{
        label: t('submission.own.delete'),
        variant: 'destructive',
        isLoading: isPending,
        isDisabled: !isOnline,
        onPress: () => deleteSubmission(submissionId, { onSuccess: handleSuccess }),
      }}
      cancel={{ label: t('submission.own.keep') }}
    />
  );
}
