import { z } from 'zod';
import { CommentSection, SubmissionSection } from '../components/content-sections.js';
import { Layout } from '../components/layout.js';
import { definePage } from '../define-page.js';
import { selectComments, selectSubmissions } from '../queries/content.js';
import { pageNumberSchema, readPage } from '../queries/paging.js';

const SECTION_PAGE_SIZE = 10;

const inputSchema = z.object({ page: pageNumberSchema, commentPage: pageNumberSchema });

export const hiddenPage = definePage('/hidden', inputSchema, async (input, { database }) => {
  const submissionQuery = selectSubmissions(database)
    .where('hidden', '=', true)
    .orderBy('weekNumber', 'desc')
    .orderBy('sequenceNumber', 'desc');
  const commentQuery = selectComments(database)
    .where('hidden', '=', true)
    .orderBy('sequenceNumber', 'desc');
  const [submissions, comments] = await Promise.all([
    readPage(submissionQuery, input.page, SECTION_PAGE_SIZE),
    readPage(commentQuery, input.commentPage, SECTION_PAGE_SIZE),
  ]);

  return (
    <Layout
      title="Hidden"
      section="Hidden"
      lead="Restoring an entry gives back its points, and its rank in a finished week."
    >
      <SubmissionSection page={submissions} emptyText="No hidden entries." />
      <CommentSection page={comments} emptyText="No hidden comments." />
    </Layout>
  );
});
