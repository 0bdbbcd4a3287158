import type { BadgeCode, OvenType } from '../../infrastructure/database/tables/contest.js';

/** The badges that a user earns once. The others are earned per challenge, by rank. */
export const BADGE_THRESHOLDS = {
  firstSlice: 1,
  pizzaEnthusiast: 5,
  crowdFavorite: 25,
  streak4: 4,
  commentCrust: 20,
  tasteTester: 50,
  ovenExplorer: 3,
} satisfies Partial<Record<BadgeCode, number>>;

export type MilestoneBadgeCode = keyof typeof BADGE_THRESHOLDS;

export type UserActivity = {
  /** Without hidden ones. A user has at most one per challenge. */
  submissions: {
    weekNumber: number;
    ovenType: OvenType;
    voteCount: number;
    finalRank: number | null;
  }[];
  latestWeekNumber: number;
  /** Both counts stop at the threshold of their badge. */
  castVoteCount: number;
  commentCount: number;
};

export function isMilestoneBadge(code: BadgeCode): code is MilestoneBadgeCode {
  return code in BADGE_THRESHOLDS;
}

/** The latest week does not break a streak, because the user can still enter it. */
function getCurrentStreak({ submissions, latestWeekNumber }: UserActivity) {
  const weekNumbers = new Set(submissions.map((submission) => submission.weekNumber));
  const lastWeekNumber = weekNumbers.has(latestWeekNumber)
    ? latestWeekNumber
    : latestWeekNumber - 1;
  let streak = 0;
  while (weekNumbers.has(lastWeekNumber - streak)) streak++;
  return streak;
}

export function measureProgress(activity: UserActivity): Record<MilestoneBadgeCode, number> {
  const { submissions } = activity;
  return {
    firstSlice: submissions.length,
    pizzaEnthusiast: submissions.length,
    crowdFavorite: Math.max(0, ...submissions.map((submission) => submission.voteCount)),
    streak4: getCurrentStreak(activity),
    commentCrust: activity.commentCount,
    tasteTester: activity.castVoteCount,
    ovenExplorer: new Set(submissions.map((submission) => submission.ovenType)).size,
  };
}
