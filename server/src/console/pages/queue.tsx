import { z } from 'zod';
import type { ReportReason } from '../../infrastructure/database/tables/safety.js';
import { Card, CommentCard, SubmissionCard } from '../components/cards.js';
import { ActionButton } from '../components/forms.js';
import { TimeAgo, UserLink } from '../components/labels.js';
import { Layout } from '../components/layout.js';
import { PagedList } from '../components/lists.js';
import { definePage } from '../define-page.js';
import { formatCount, formatUserName } from '../format.js';
import { pageNumberSchema } from '../queries/paging.js';
import { readQueuePage, type QueueItem } from '../queries/queue.js';

const EXPANDED_REPORT_COUNT = 3;

const REASON_LABELS: Record<ReportReason, string> = {
  notHomemade: 'Not homemade',
  offensive: 'Offensive',
  spam: 'Spam',
  notPizza: 'Not pizza',
  other: 'Other',
};

const CAPTIONS_WITHOUT_CONTENT = {
  user: 'Profile',
  submission: 'Entry · deleted by its baker',
  comment: 'Comment · since deleted',
};

function ReportList({ reports }: Pick<QueueItem, 'reports'>) {
  return (
    <ul class="rows">
      {reports.map((report) => (
        <li>
          <p class="secondary">
            <span class="tag">{REASON_LABELS[report.reason]}</span> <UserLink user={report} /> ·{' '}
            <TimeAgo time={report.createdAt} />
          </p>
          {report.note && <p class="user-text">{report.note}</p>}
        </li>
      ))}
    </ul>
  );
}

/** The reported versions of the text that differ from what the card shows. */
function listEarlierTexts(item: QueueItem) {
  const { submission, comment, reports } = item;
  const currentText = {
    submission: [submission?.ingredients, submission?.description].filter(Boolean).join('\n'),
    comment: comment?.body,
    user: formatUserName(item),
  }[item.targetType];
  return [...new Set(reports.map((report) => report.reportedText))].filter(
    (text) => text !== currentText,
  );
}

function Reports({ item }: { item: QueueItem }) {
  const collapsedReports = item.reports.slice(EXPANDED_REPORT_COUNT);
  return (
    <>
      {listEarlierTexts(item).map((text) => (
        <blockquote>
          <p class="secondary">When it was reported</p>
          <p class="user-text">{text}</p>
        </blockquote>
      ))}
      <div class="reports">
        <strong>{formatCount(item.reports.length, 'report')}</strong>
        <ReportList reports={item.reports.slice(0, EXPANDED_REPORT_COUNT)} />
        {collapsedReports.length > 0 && (
          <details>
            <summary>{collapsedReports.length} more</summary>
            <ReportList reports={collapsedReports} />
          </details>
        )}
      </div>
    </>
  );
}

function QueueCard({ item }: { item: QueueItem }) {
  const { targetType, targetId, submission, comment, avatarKey } = item;
  const reports = <Reports item={item} />;
  const dismissButton = (
    <ActionButton action={`/console/reports/${targetType}/${targetId}/dismiss`} label="Dismiss" />
  );
  const slots = { actions: dismissButton, children: reports };
  if (submission) return <SubmissionCard submission={submission} {...slots} />;
  if (comment) return <CommentCard comment={comment} {...slots} />;
  return (
    <Card
      user={item}
      caption={CAPTIONS_WITHOUT_CONTENT[targetType]}
      photoKeys={targetType === 'user' && avatarKey ? [avatarKey] : []}
      actions={
        <>
          <a class="button primary" href={`/console/bakers/${item.userId}`}>
            Review baker
          </a>
          {dismissButton}
        </>
      }
    >
      {reports}
    </Card>
  );
}

export const queuePage = definePage(
  '/',
  z.object({ page: pageNumberSchema }),
  async ({ page }, { database }) => {
    const queue = await readQueuePage(database, page);
    return (
      <Layout
        title="Reports"
        section="Reports"
        lead="Most reported first. Everything here stays visible until you act."
      >
        <PagedList page={queue} emptyText="No open reports. All is calm in the kitchen.">
          {queue.rows.map((item) => (
            <QueueCard item={item} />
          ))}
        </PagedList>
      </Layout>
    );
  },
);
