import type { Schemas } from '@/shared/api/schemas';
import { DetailsSheet } from './details-sheet';
import { VoteSheet } from './vote-sheet';

export type SubmissionSheet = 'details' | 'vote';

type SubmissionSheetsProps = {
  submission: Schemas['Submission'];
  sheet: SubmissionSheet | null;
  onSheetChange: (sheet: SubmissionSheet | null) => void;
};

export function SubmissionSheets({ submission, sheet, onSheetChange }: SubmissionSheetsProps) {
  const closeSheet = () => onSheetChange(null);

  if (sheet === null) return null;
  if (sheet === 'vote') {
    return <VoteSheet key={submission.id} submission={submission} onClose={closeSheet} />;
  }
  return (
    <DetailsSheet
      submission={submission}
      onClose={closeSheet}
      onVote={() => onSheetChange('vote')}
    />
  );
}
