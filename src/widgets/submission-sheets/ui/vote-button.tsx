import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/shared/api/schemas';
import { Button, type ButtonProps } from '@/shared/components/button';
import type { IconName } from '@/shared/components/icon';
import { useVoteStatus, type VoteStatus } from '../hooks/use-vote-status';

export const VOTE_STATUS_ICONS: Record<VoteStatus, IconName> = {
  available: 'heart',
  own: 'pizza',
  voted: 'checkmark-circle',
  closed: 'lock-closed',
  offline: 'cloud-offline',
};

type VoteButtonProps = Pick<ButtonProps, 'onPress' | 'style'> & {
  submission: Schemas['Submission'];
};

/** When disabled, its label gives the reason. */
export function VoteButton({ submission, ...buttonProps }: VoteButtonProps) {
  const { t } = useTranslation();
  const status = useVoteStatus(submission);
  return (
    <Button
      label={t(`submission.vote.status.${status}`)}
      icon={VOTE_STATUS_ICONS[status]}
      isDisabled={status !== 'available'}
      {...buttonProps}
    />
  );
}
