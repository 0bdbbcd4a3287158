import type { Schemas } from '@/shared/api/schemas';
import { useViewerId } from '@/shared/session/session-store';
import { OwnSubmissionMenu } from '@/widgets/own-submission-menu';
import { SafetyMenu } from '@/widgets/safety-menu';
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
  const { id, author } = submission;
  const isOwn = useViewerId() === author.id;
  const { action } = selection;
  const setAction = (nextAction: FeedAction | null) => onChange({ submission, action: nextAction });

  return (
    <>
      <SubmissionSheets
        submission={submission}
        sheet={action === 'menu' ? null : action}
        onSheetChange={setAction}
      />
      <OwnSubmissionMenu
        submission={action === 'menu' && isOwn ? submission : null}
        onClose={() => setAction(null)}
      />
      <SafetyMenu
        target={action === 'menu' && !isOwn ? { type: 'submission', id, author } : null}
        onClose={() => setAction(null)}
      />
    </>
  );
}
