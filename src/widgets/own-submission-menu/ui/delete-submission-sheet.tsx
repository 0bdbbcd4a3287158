import { useTranslation } from 'react-i18next';
import { useDeleteSubmission } from '@/entities/submission';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { getErrorMessage } from '@/shared/i18n/error-message';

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
      error={error ? getErrorMessage(t, error) : undefined}
      confirm={{
        label: isOnline ? t('submission.own.delete') : t('common.offline.label'),
        variant: 'destructive',
        isLoading: isPending,
        isDisabled: !isOnline,
        onPress: () => deleteSubmission(submissionId, { onSuccess: handleSuccess }),
      }}
      cancel={{ label: t('submission.own.keep'), isDisabled: isPending }}
    />
  );
}
