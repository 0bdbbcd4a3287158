import { z } from 'zod/v3';
import type { Schemas } from '@/shared/api/schemas';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints, normalizeText } from '@/shared/lib/text';

type ReportReason = Schemas['ReportReason'];

export type ReportValues = { reason: ReportReason | null; note: string };

/** The same five reasons for every target, the likeliest first. */
export const REPORT_REASONS = {
  submission: ['notHomemade', 'offensive', 'spam', 'notPizza', 'other'],
  comment: ['offensive', 'spam', 'notPizza', 'notHomemade', 'other'],
  user: ['offensive', 'spam', 'notHomemade', 'notPizza', 'other'],
} as const satisfies Record<Schemas['ReportTargetType'], readonly ReportReason[]>;

/** Parses `ReportValues` into the request's fields. Only the reason `other` has a note. */
export const reportFormSchema = z
  .object({ reason: z.enum(REPORT_REASONS.submission), note: z.string() })
  .transform(({ reason, note }) => ({
    reason,
    note: (reason === 'other' && normalizeText(note)) || undefined,
  }))
  .refine(({ note = '' }) => countCodePoints(note) <= INPUT_LIMITS.reportNoteLength, {
    path: ['note'],
  });
