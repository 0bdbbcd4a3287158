import type { Schemas } from '@/shared/api/schemas';

type Target = Pick<Schemas['Notification'], 'type' | 'targetId'>;

/** Returns the route that a notification opens, from its row or from a push. */
export function getTargetPath({ type, targetId }: Target): string {
  switch (type) {
    case 'vote':
    case 'comment':
      return `/submissions/${targetId}`;
    case 'challenge':
      return '/';
    case 'result':
      return `/leaderboard?challengeId=${targetId}`;
  }
}
