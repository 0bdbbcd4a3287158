import type { TFunction } from 'i18next';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { formatRank } from '@/shared/i18n/rank';

type MessageSegment = { text: string; isBold: boolean };

/** Replaces text written by a user until the translation's markup has been parsed. */
const USER_TEXT_TOKEN = '\uFFFC';

export function formatMessage(
  t: TFunction,
  notification: Schemas['Notification'],
): MessageSegment[] {
  switch (notification.type) {
    case 'vote':
      return parseSegments(t('notifications.messages.vote', { count: notification.voteCount }));
    case 'comment': {
      const values = { handle: formatHandle(t, notification.author), body: USER_TEXT_TOKEN };
      const preview = notification.body.replace(/\s+/g, ' ');
      return parseSegments(t('notifications.messages.comment', values), preview);
    }
    case 'challenge': {
      const values = { weekNumber: notification.weekNumber, title: USER_TEXT_TOKEN };
      return parseSegments(t('notifications.messages.challenge', values), notification.title);
    }
    case 'result':
      return parseSegments(translateResult(t, notification));
  }
}

function translateResult(
  t: TFunction,
  { weekNumber, finalRank, points }: Extract<Schemas['Notification'], { type: 'result' }>,
): string {
  if (finalRank === null) return t('notifications.messages.result', { weekNumber });
  const rank = formatRank(t, finalRank);
  if (points === 0) return t('notifications.messages.rank', { weekNumber, rank });
  return t('notifications.messages.rankWithPoints', { weekNumber, rank, count: points });
}

function parseSegments(translation: string, userText = ''): MessageSegment[] {
  return translation.split(/<\/?b>/).map((text, index) => ({
    text: text.split(USER_TEXT_TOKEN).join(userText),
    isBold: index % 2 === 1,
  }));
}
