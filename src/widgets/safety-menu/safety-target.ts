import type { Schemas } from '@/shared/api/schemas';

/** For the type `user`, `author` is that user. */
export type SafetyTarget = {
  type: Schemas['ReportTargetType'];
  id: string;
  author: Schemas['UserSummary'];
};
