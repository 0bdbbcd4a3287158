import type { Schemas } from '@/shared/api/schemas';
import { useViewerId } from '@/shared/session/session-store';
import { OwnSubmissionMenu } from '@/widgets/own-submission-menu';
import { SafetyMenu } from '@/widgets/safety-menu';

type SubmissionMenuProps = {
  submission: Schemas['Submission'];
  isOpen: boolean;
  onClose: () => void;
  /** Called when the viewer deleted the entry or blocked its author. */
  onRemoved: () => void;
};

export function SubmissionMenu({ submission, isOpen, onClose, onRemoved }: SubmissionMenuProps) {
  const { id, author } = submission;
  return author.id === useViewerId() ? (
    <OwnSubmissionMenu
      submission={isOpen ? submission : null}
      onClose={onClose}
      onDeleted={onRemoved}
    />
  ) : (
    <SafetyMenu
      target={isOpen ? { type: 'submission', id, author } : null}
      onClose={onClose}
      onBlocked={onRemoved}
    />
  );
}
