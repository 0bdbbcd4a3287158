import type { ReportReason } from '../../infrastructure/database/tables/safety.js';
import { formatCount, formatUserName } from '../format.js';
import type { QueueItem } from '../queries/queue.js';
import { Card, CommentCard, SubmissionCard } from './cards.js';
import { ActionButton } from './forms.js';
import { TimeAgo, UserLink } from './labels.js';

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

/** A reported target with its open reports. The baker's page already shows the profile. */
export function QueueCard({ item, isOnBakerPage }: { item: QueueItem; isOnBakerPage?: boolean }) {
  const { targetType, targetId, submission, comment, avatarKey } = item;
  const reports = <Reports item={item} />;
  const dismissButton = (
    <ActionButton action={`/console/reports/${targetType}/${targetId}/dismiss`} label="Dismiss" />
  );
  const slots = { actions: dismissButton, children: reports, isReported: true };
  if (submission) return <SubmissionCard submission={submission} {...slots} />;
  if (comment) return <CommentCard comment={comment} {...slots} />;

  const caption = CAPTIONS_WITHOUT_CONTENT[targetType];
  if (isOnBakerPage) return <Card user={item} caption={caption} {...slots} />;
  return (
    <Card
      user={item}
      caption={caption}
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
