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
    commentId: string | null;
    /** The votes that this row has gathered while unread. */
    voteCount: Generated<number>;
    unpushedVoteCount: Generated<number>;
    isRead: Generated<SqlBool>;
    /** For a vote group, the time of its latest vote. */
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
