import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';
import { Button } from '@/shared/components/button';
import { MenuSheet } from '@/shared/components/menu-sheet';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { DeleteSubmissionSheet } from './delete-submission-sheet';

type OwnSubmissionMenuProps = {
  /** The menu is open while this is not null. */
  submission: Schemas['Submission'] | null;
  onClose: () => void;
  onDeleted?: () => void;
};

export function OwnSubmissionMenu({ submission, onClose, onDeleted }: OwnSubmissionMenuProps) {
  const { t } = useTranslation();
  const isClosed = useHasPassed(submission?.closesAt);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const title = t('submission.own.title');

  if (idToDelete) {
    return (
      <DeleteSubmissionSheet
        submissionId={idToDelete}
        onClose={() => setIdToDelete(null)}
        onDeleted={onDeleted}
      />
    );
  }
  if (!submission) return null;
  if (isClosed) {
    return (
      <Sheet isOpen onClose={onClose} accessibilityLabel={title}>
        <SheetHeading title={title} body={t('submission.own.closed')} />
        <Button variant="tonal" label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      accessibilityLabel={title}
      title={title}
      actions={[
        {
          label: t('submission.own.edit'),
          icon: 'create-outline',
          onPress: () => router.navigate(`/submissions/${submission.id}/edit`),
        },
        {
          label: t('submission.own.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => setIdToDelete(submission.id),
        },
      ]}
    />
  );
}
