import type { components } from '@/shared/api/generated';

export type Schemas = components['schemas'];

export type FakeUser = Schemas['Account'] & {
  /** Null for Apple and Google accounts. */
  password: string | null;
  /** The identity provider's subject; null for email accounts. */
  subject: string | null;
  /** The latest unused verification or password reset code. */
  emailCode: string | null;
  isSuspended: boolean;
  notificationPrefs: Schemas['NotificationPrefs'];
  pushToken: Schemas['PushTokenRequest'] | null;
  bestRank: number | null;
  badges: Schemas['BadgeProgress'][];
  newBadges: Schemas['NewBadge'][];
  history: Schemas['HistoryItem'][];
  notifications: Schemas['Notification'][];
};

/** Responses derive `hasVoted` from `state.votes` and `commentCount` from `state.comments`. */
export type FakeSubmission = Omit<Schemas['Submission'], 'hasVoted' | 'commentCount'> & {
  isHidden: boolean;
};

export type Identity = { provider: 'apple' | 'google'; subject: string; email?: string | null };

export type FakeState = {
  pageSize: number;
  /** Server time minus `Date.now()`. */
  clockOffsetMs: number;
  currentChallenge: Schemas['Challenge'] | null;
  nextChallenge: Schemas['Challenge'] | null;
  lastResults: Schemas['CurrentChallenge']['lastResults'];
  /** Newest first. */
  finishedChallenges: Schemas['Challenge'][];
  /** Rows by challenge id. Votes do not change them. */
  leaderboards: Record<string, Schemas['LeaderboardRow'][]>;
  users: FakeUser[];
  /** User ids by session token. */
  sessions: Record<string, string>;
  /** Identities by the token that `POST /auth/apple` and `POST /auth/google` accept. */
  identityTokens: Record<string, Identity>;
  /** Uploaded photos that no submission uses yet. */
  uploads: Schemas['Photo'][];
  /** Array order is the feed's `shuffle` order. */
  submissions: FakeSubmission[];
  votes: { submissionId: string; voterId: string }[];
  /** Oldest first. */
  comments: Schemas['Comment'][];
  blocks: { blockerId: string; blockedId: string }[];
  reports: (Schemas['ReportCreate'] & { reporterId: string })[];
  legal: Schemas['Legal'];
};
