import type { CommentRow, SubmissionRow } from '../queries/content.js';
import type { Page } from '../queries/paging.js';
import { CommentCard, SubmissionCard } from './cards.js';
import { PagedList } from './lists.js';

type SectionProps<Row> = { page: Page<Row>; emptyText: string };

export function SubmissionSection({ page, emptyText }: SectionProps<SubmissionRow>) {
  return (
    <>
      <h2>Entries</h2>
      <PagedList page={page} emptyText={emptyText} isCompact>
        {page.rows.map((submission) => (
          <SubmissionCard submission={submission} />
        ))}
      </PagedList>
    </>
  );
}

export function CommentSection({ page, emptyText }: SectionProps<CommentRow>) {
  return (
    <>
      <h2>Comments</h2>
      <PagedList page={page} emptyText={emptyText} parameterName="commentPage" isCompact>
        {page.rows.map((comment) => (
          <CommentCard comment={comment} />
        ))}
      </PagedList>
    </>
  );
}
