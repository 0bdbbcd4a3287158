import type { Schemas } from '@/shared/api/schemas';
import { SubmissionMenu } from '@/widgets/submission-menu';
import { SubmissionSheets } from '@/widgets/submission-sheets';
import type { FeedAction } from '../model/feed-action';

/** `action` is null once the sheet has closed. */
export type FeedSelection = { submission: Schemas['Submission']; action: FeedAction | null };

type FeedSheetsProps = {
  selection: FeedSelection;
  submissions: Schemas['Submission'][] | undefined;
  onChange: (selection: FeedSelection) => void;
};

/** One set of sheets for the whole feed. */
export function FeedSheets({ selection, submissions, onChange }: FeedSheetsProps) {
  // The selected copy stands in when a refresh removes the submission from the feed.
  const submission =
    submissions?.find(({ id }) => id === selection.submission.id) ?? selection.submission;
  const { action } = selection;
  const setAction = (nextAction: FeedAction | null) => onChange({ submission, action: nextAction });

  return (
    <>
      <SubmissionSheets
        submission={submission}
        sheet={action === 'menu' ? null : action}
        onSheetChange={setAction}
      />
      <SubmissionMenu
        submission={submission}
        isOpen={action === 'menu'}
        onClose={() => setAction(null)}
      />
    </>
  );
}
