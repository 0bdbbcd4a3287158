import type { Generated, SqlBool } from 'kysely';
import type { ThemeCode } from '../../../locales/theme-codes.js';

export const CHALLENGE_STATUSES = ['scheduled', 'open', 'closed', 'resulted'] as const;
export const OVEN_TYPES = ['homeOven', 'pizzaOven', 'woodFired', 'grill', 'other'] as const;
export const BADGE_CODES = [
  'firstSlice',
  'pizzaEnthusiast',
  'weeklyWinner',
  'podium',
  'crowdFavorite',
  'streak4',
  'commentCrust',
  'tasteTester',
  'ovenExplorer',
] as const;

export type OvenType = (typeof OVEN_TYPES)[number];
export type BadgeCode = (typeof BADGE_CODES)[number];
export type PointReason = 'submission' | 'place1' | 'place2' | 'place3';

export type ContestTables = {
  challenges: {
    id: string;
    weekNumber: number;
    status: (typeof CHALLENGE_STATUSES)[number];
    opensAt: Date;
    /** Inclusive. */
    closesAt: Date;
    themeCode: ThemeCode;
    /** A moderator's texts, which replace the catalogue's in every locale. */
    customTitle: string | null;
    customTheme: string | null;
    /** Submissions that are not hidden. */
    submissionCount: Generated<number>;
    lastSequenceNumber: Generated<number>;
  };
  submissions: {
    id: string;
    challengeId: string;
    userId: string;
    /** Order of arrival within the challenge, from 1. Never reused. */
    sequenceNumber: number;
    shuffleKey: number;
    /** A copy of the attached photos rows, so that a feed page needs no second query. */
    photosJson: string;
    ingredients: string;
    ovenType: OvenType;
    description: string | null;
    voteCount: Generated<number>;
    commentCount: Generated<number>;
    finalRank: number | null;
    hidden: Generated<SqlBool>;
    createdAt: Date;
  };
  photos: {
    key: string;
    ownerId: string;
    width: number;
    height: number;
    thumbhash: string;
    isAttached: Generated<SqlBool>;
    /** Null for an avatar and for an unattached upload. */
    submissionId: string | null;
    createdAt: Date;
  };
  votes: {
    submissionId: string;
    voterId: string;
    /** Stored, so that the console counts such votes without reading every voter's row. */
    isFromNewAccount: SqlBool;
    createdAt: Date;
  };
  point_events: {
    userId: string;
    challengeId: string;
    reason: PointReason;
    points: number;
    createdAt: Date;
  };
  user_badges: {
    id: string;
    userId: string;
    badgeCode: BadgeCode;
    /** The challenge id for a weekly badge, else ''. A unique key would let NULL repeat. */
    scope: string;
    challengeId: string;
    awardedAt: Date;
    acknowledgedAt: Date | null;
  };
};
