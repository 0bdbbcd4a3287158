import { useTranslation } from 'react-i18next';
import { Mascot } from '@/shared/art/mascot';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { useServices } from '@/shared/services/services-context';
import type { PhotoSourceName, PhotoSubject, SourceProblem } from '../types';

type SourceProblemSheetProps = {
  source: PhotoSourceName;
  subject: PhotoSubject;
  problem: SourceProblem;
  onRetry: () => void;
  onSwitchSource: () => void;
  onClose: () => void;
};

export function SourceProblemSheet({
  source,
  subject,
  problem,
  onRetry,
  onSwitchSource,
  onClose,
}: SourceProblemSheetProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const content = {
    denied: {
      title: t(`submit.source.${source}.deniedTitle`),
      body: t(`submit.source.${source}.deniedBody.${subject}`),
      confirm: { label: t('common.openSettings'), onPress: () => void openSystemSettings() },
    },
    failed: {
      title: t(`submit.source.${source}.failedTitle`),
      body: t(`submit.source.${source}.failedBody`),
      confirm: { label: t('common.tryAgain'), onPress: onRetry },
    },
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      illustration={<Mascot mood="worried" size={124} />}
      {...content[problem]}
      cancel={{
        variant: 'tonal',
        label: t(`submit.source.${source}.alternative`),
        onPress: onSwitchSource,
      }}
    />
  );
}
