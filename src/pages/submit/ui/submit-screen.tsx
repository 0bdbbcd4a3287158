import { useTranslation } from 'react-i18next';
import { useCurrentChallenge } from '@/entities/challenge';
import { useDraft } from '@/entities/draft';
import { QueryFallback } from '@/shared/components/query-fallback';
import { FormPlaceholder, FormSkeleton } from '@/widgets/submission-fields';
import { DraftForm } from '../components/draft-form';

export function SubmitScreen() {
  const { t } = useTranslation();
  const draft = useDraft();
  const current = useCurrentChallenge();

  if (draft.data && current.data) return <DraftForm draft={draft.data} current={current.data} />;
  return (
    <FormPlaceholder title={t('submit.title')}>
      {draft.isPending ? (
        <FormSkeleton />
      ) : (
        <QueryFallback query={draft.data ? current : draft} skeleton={<FormSkeleton />} />
      )}
    </FormPlaceholder>
  );
}
