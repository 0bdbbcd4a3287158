import { useTranslation } from 'react-i18next';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { SpringPressable, type SpringPressableProps } from '@/shared/components/spring-pressable';
import { formatRank } from '@/shared/i18n/rank';
import { openSubmission } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';

type SubmissionLinkProps = SpringPressableProps & { row: Schemas['LeaderboardRow'] };

/** Opens the row's submission, and reads the whole row to screen readers. */
export function SubmissionLink({ row, ...pressableProps }: SubmissionLinkProps) {
  const { t } = useTranslation();
  const isViewer = useViewerId() === row.author.id;
  return (
    <SpringPressable
      aria-label={t(isViewer ? 'leaderboard.ownRowLabel' : 'leaderboard.rowLabel', {
        rank: formatRank(t, row.rank),
        handle: formatHandle(t, row.author),
        count: row.voteCount,
      })}
      disabled={row.author.handle === null}
      onPress={() => openSubmission(row.submissionId)}
      {...pressableProps}
    />
  );
}
