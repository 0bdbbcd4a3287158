import type { CodePurpose } from '../infrastructure/database/tables/accounts.js';

export type MailTexts = Record<
  CodePurpose,
  (code: string, lifetimeMinutes: number) => { subject: string; text: string }
>;

type PushText = { title: string; body: string };

export type PushTexts = {
  vote: (voteCount: number) => PushText;
  comment: (handle: string, body: string) => PushText;
  challenge: (weekNumber: number, title: string) => PushText;
  /** `finalRank` is null for a user without a ranked submission; `points` is 0 below rank 3. */
  result: (weekNumber: number, finalRank: number | null, points: number) => PushText;
};

export type Operator = { operatorName: string; operatorAddress: string; contactEmail: string };
export type LegalDocument = { title: string; sections: { heading: string; body: string }[] };

export type LegalTexts = Record<
  'rules' | 'privacy' | 'deleteAccount',
  (operator: Operator) => LegalDocument
>;
