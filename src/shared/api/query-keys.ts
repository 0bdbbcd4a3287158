/**
 * Every cache key, in one list, because a write to one entity outdates the queries of others.
 * A query appends its parameters: `[...queryKeys.profile, userId]`.
 */
export const queryKeys = {
  account: ['account'],
  handleCheck: ['handle-check'],
  legal: ['legal'],
  currentChallenge: ['current-challenge'],
  finishedChallenges: ['finished-challenges'],
  draft: ['draft'],
  feed: ['feed'],
  submission: ['submission'],
  comments: ['comments'],
  leaderboard: ['leaderboard'],
  profile: ['profile'],
  history: ['history'],
  notifications: ['notifications'],
  notificationPrefs: ['notification-prefs'],
  blockedUsers: ['blocked-users'],
} as const;
