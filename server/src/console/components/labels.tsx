import type { PhotoSize } from '../../features/media/schemas.js';
import { formatTime, formatTimeAgo, formatUserName } from '../format.js';
import { usePage } from '../page-context.js';
import type { UserRow } from '../queries/content.js';

export function getPhotoUrl(key: string, size: PhotoSize) {
  return `/console/photos/${key}/${size}`;
}

export function Avatar({ user }: { user: UserRow }) {
  if (user.avatarKey) {
    return <img class="avatar" src={getPhotoUrl(user.avatarKey, 'thumbnail')} alt="" />;
  }
  return (
    <span class="avatar" aria-hidden="true">
      {user.handle?.charAt(0).toUpperCase()}
    </span>
  );
}

export function UserLink({ user }: { user: UserRow }) {
  if (user.deletedAt) return <span class="secondary">{formatUserName(user)}</span>;
  return (
    <span>
      <a class="user-link" href={`/console/bakers/${user.userId}`}>
        {formatUserName(user)}
      </a>{' '}
      {user.suspendedAt && <span class="tag alert">Suspended</span>}
    </span>
  );
}

export function TimeAgo({ time }: { time: Date }) {
  return (
    <time dateTime={time.toISOString()} title={`${formatTime(time)} UTC`}>
      {formatTimeAgo(time, usePage().now)}
    </time>
  );
}
