import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '@/entities/challenge';
import { useUpdateSubmission } from '@/entities/submission';
import { hasErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { Button } from '@/shared/components/button';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormScreen } from '@/shared/components/form-screen';
import { InlineAlert } from '@/shared/components/inline-alert';
import { ScreenHeader } from '@/shared/components/screen-header';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useWriteError } from '@/shared/i18n/use-write-error';
import { goBack } from '@/shared/lib/navigation';
import { SubmissionFields, useSubmissionForm } from '@/widgets/submission-fields';
import { PostedPhotos } from './posted-photos';

export function EditForm({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation();
  const { id, ingredients, ovenType, description } = submission;
  const update = useUpdateSubmission();
  const isOnline = useIsOnline();
  const saveError = useWriteError(update.error);
  const isClosed =
    useHasPassed(submission.closesAt) || hasErrorCode(update.error, 'challenge_closed');

  const form = useSubmissionForm({
    defaultValues: { ingredients, ovenType, description: description ?? '' },
    onSubmit: (text) =>
      update.mutate({ id, ...text }, { onSuccess: () => showToast(t('submit.edit.saved')) }),
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const isValid = useStore(form.store, (state) => state.isValid);

  // Leaves after the render that has turned the guard off.
  useEffect(() => {
    if (update.isSuccess) goBack();
  }, [update.isSuccess]);

  function renderNotice() {
    if (isClosed) {
      return <InlineAlert tone="info" icon="time-outline" message={t('submit.edit.closed')} />;
    }
    if (!isOnline) {
      return (
        <InlineAlert tone="info" icon="cloud-offline-outline" message={t('submit.edit.offline')} />
      );
    }
    if (!isValid) return <InlineAlert message={t('submit.fields.incomplete')} />;
    return saveError && <InlineAlert message={saveError} />;
  }

  return (
    <FormScreen
      hasFooterDivider
      header={<ScreenHeader title={t('submit.edit.title')} onClose={goBack} />}
      footer={
        <>
          {renderNotice()}
          <Button
            label={t('submit.edit.save')}
            isLoading={update.isPending}
            isDisabled={!hasChanges || !isOnline || isClosed}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <PostedPhotos photos={submission.photos} />
      <SubmissionFields form={form} isDisabled={update.isPending} />
      <DiscardGuard
        isEnabled={hasChanges && !update.isSuccess}
        body={t('submit.edit.discardBody')}
      />
    </FormScreen>
  );
}
