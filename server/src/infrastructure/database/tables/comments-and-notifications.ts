import type { Generated, SqlBool } from 'kysely';

export type CommentAndNotificationTables = {
  comments: {
    id: string;
    sequenceNumber: Generated<number>;
    submissionId: string;
    authorId: string;
    body: string;
    hidden: Generated<SqlBool>;
    createdAt: Date;
  };
  notifications: {
    id: string;
    userId: string;
    type: 'vote' | 'comment' | 'challenge' | 'result';
    /** The submission for vote and comment, the challenge for challenge and result. */
    targetId: string;
    /** Unique per user and type: commentId for a comment, else targetId. */
    groupKey: string;
    commentId: string | null;
    isRead: Generated<SqlBool>;
    createdAt: Date;
    pushedAt: Date | null;
  };
  notification_prefs: {
    userId: string;
    votes: Generated<SqlBool>;
    comments: Generated<SqlBool>;
    challenges: Generated<SqlBool>;
    results: Generated<SqlBool>;
    pushToken: string | null;
    pushPlatform: 'ios' | 'android' | null;
    /** The session that registered pushToken. */
    pushSessionTokenHash: string | null;
  };
};
