import type { Schemas } from '@/shared/api/schemas';
import { useViewerId } from '@/shared/session/session-store';
import { SafetyMenu } from '@/widgets/safety-menu';
import { OwnSubmissionMenu } from './own-submission-menu';

type SubmissionMenuProps = {
  submission: Schemas['Submission'];
  isOpen: boolean;
  onClose: () => void;
  /** Called when the viewer deleted the submission or blocked its author. */
  onRemoved?: () => void;
};

/** Edit and delete for the viewer's submission, report and block for any other. Keep it mounted. */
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
