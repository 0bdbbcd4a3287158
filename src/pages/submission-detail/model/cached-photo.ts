import type { QueryClient } from '@tanstack/react-query';
import { listCachedItems } from '@/shared/api/pagination';
import { queryKeys } from '@/shared/api/query-keys';
import type { Schemas } from '@/shared/api/schemas';

/** A notification names its submission in `targetId`. */
type Row = { submissionId?: string; targetId?: string; photo?: Schemas['Photo'] | null };

/** Returns the cover photo of `submissionId` from any cached row that links to the submission. */
export function findCachedPhoto(queryClient: QueryClient, submissionId: string) {
  const rows = listCachedItems<Row>(
    queryClient,
    queryKeys.leaderboard,
    queryKeys.history,
    queryKeys.notifications,
  );
  const current = queryClient.getQueryData<Schemas['CurrentChallenge']>(queryKeys.currentChallenge);

  return rows
    .concat(current?.lastResults?.podium ?? [])
    .find((row) => (row.submissionId ?? row.targetId) === submissionId)?.photo;
}
