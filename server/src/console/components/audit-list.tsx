import type { AuditAction } from '../../infrastructure/database/tables/safety.js';
import { formatTime } from '../format.js';
import type { AuditRow } from '../queries/audit.js';
import { UserLink } from './labels.js';

const ACTION_LABELS: Record<AuditAction, string> = {
  hide: 'Hid',
  restore: 'Restored',
  dismiss: 'Dismissed the reports on',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  removeVotes: 'Removed the votes of',
  resetHandle: 'Reset the handle of',
  resetAvatar: 'Removed the profile photo of',
  deleteAccount: 'Deleted the account of',
  editChallenge: 'Edited a scheduled week',
};

function AuditTarget({ event }: { event: AuditRow }) {
  const { userId, targetType, targetId } = event;
  if (userId === null) return null;
  return (
    <>
      {targetType === 'submission' && (
        <>
          <a href={`/console/entries/${targetId}`}>an entry</a> by{' '}
        </>
      )}
      {targetType === 'comment' && 'a comment by '}
      <UserLink user={{ ...event, userId, suspendedAt: null }} />
    </>
  );
}

export function AuditList({ events }: { events: AuditRow[] }) {
  return (
    <ol class="card rows">
      {events.map((event) => (
        <li>
          <p>
            {ACTION_LABELS[event.action]} <AuditTarget event={event} />
          </p>
          {event.detail && <p class="user-text">{event.detail}</p>}
          <p class="secondary">
            {formatTime(event.createdAt)} UTC · {event.moderatorEmail}
          </p>
        </li>
      ))}
    </ol>
  );
}
