import type { Generated } from 'kysely';

export const REPORT_TARGET_TYPES = ['submission', 'comment', 'user'] as const;
export const REPORT_REASONS = ['notHomemade', 'offensive', 'spam', 'notPizza', 'other'] as const;

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export type AuditAction =
  | 'hide'
  | 'restore'
  | 'dismiss'
  | 'suspend'
  | 'reinstate'
  | 'removeVotes'
  | 'resetHandle'
  | 'resetAvatar'
  | 'deleteAccount'
  | 'editChallenge';

export type SafetyTables = {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  reports: {
    id: string;
    reporterId: string;
    targetType: ReportTargetType;
    targetId: string;
    /** The reported user, or the author of the reported content. */
    targetUserId: string;
    /** The target's text at the time of the report. */
    reportedText: string;
    reason: ReportReason;
    note: string | null;
    status: Generated<'open' | 'actioned' | 'dismissed'>;
    createdAt: Date;
  };
  moderators: {
    id: string;
    email: string;
    /** Null once the moderator is removed. */
    passwordHash: string | null;
    createdAt: Date;
  };
  moderator_sessions: { tokenHash: string; moderatorId: string; expiresAt: Date };
  audit_events: {
    id: Generated<number>;
    moderatorId: string;
    action: AuditAction;
    targetType: ReportTargetType | 'challenge';
    targetId: string;
    /** The user concerned; null for a challenge. */
    targetUserId: string | null;
    detail: string | null;
    createdAt: Date;
  };
};
