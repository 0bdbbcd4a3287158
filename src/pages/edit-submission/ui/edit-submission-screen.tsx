import { useTranslation } from 'react-i18next';
import { useSubmission } from '@/entities/submission';
import { hasErrorCode } from '@/shared/api/api-error';
import { MascotMessage } from '@/shared/components/mascot-message';
import { QueryFallback } from '@/shared/components/query-fallback';
import { goBack } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';
import { FormPlaceholder, FormSkeleton } from '@/widgets/submission-fields';
import { EditForm } from '../components/edit-form';

export function EditSubmissionScreen({ submissionId }: { submissionId: string }) {
  const { t } = useTranslation();
  const query = useSubmission(submissionId);
  const viewerId = useViewerId();
  const submission = query.data;

  if (submission && submission.author.id === viewerId) return <EditForm submission={submission} />;
  return (
    <FormPlaceholder title={t('submit.edit.title')}>
      {submission || hasErrorCode(query.error, 'not_found') ? (
        <MascotMessage
          mood="worried"
          title={t('submit.edit.unavailableTitle')}
          body={t('submit.edit.unavailableBody')}
          action={{ label: t('components.back'), onPress: goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </FormPlaceholder>
  );
}
