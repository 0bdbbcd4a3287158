import type { PushMessage } from '../../infrastructure/push/push-sender.js';
import { getCatalogue } from '../../locales/catalogue.js';
import type { Locale } from '../../locales/locale.js';
import type { Notification } from './schemas.js';

type Recipient = Pick<PushMessage, 'token' | 'platform'> & { userId: string; locale: Locale };

function composeText(notification: Notification, locale: Locale) {
  const { push } = getCatalogue(locale);
  switch (notification.type) {
    case 'vote':
      return push.vote(notification.voteCount);
    case 'comment':
      return push.comment(notification.author.handle ?? '', notification.body);
    case 'challenge':
      return push.challenge(notification.weekNumber, notification.title);
    case 'result':
      return push.result(notification.weekNumber, notification.finalRank, notification.points);
  }
}

export function composePushMessage(
  notification: Notification,
  { token, platform, userId, locale }: Recipient,
): PushMessage {
  const { id, type, targetId } = notification;
  return {
    token,
    platform,
    ...composeText(notification, locale),
    data: { notificationId: id, userId, type, targetId },
    // A push that a retry repeats also replaces the displayed one.
    collapseId: `${type}-${type === 'vote' ? targetId : id}`,
    // Challenges open and close at 00:00 UTC, which is night in Europe.
    silent: type === 'challenge' || type === 'result',
  };
}
