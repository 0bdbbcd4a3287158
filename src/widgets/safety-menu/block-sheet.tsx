import { useTranslation } from 'react-i18next';
import { useBlockUser } from '@/entities/block';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useWriteError } from '@/shared/i18n/use-write-error';

type BlockSheetProps = {
  user: Schemas['UserSummary'];
  onClose: () => void;
  onBlocked?: () => void;
};

export function BlockSheet({ user, onClose, onBlocked }: BlockSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blockUser = useBlockUser();
  const error = useWriteError(blockUser.error);
  const handle = formatHandle(t, user);

  function handleBlocked() {
    onClose();
    showToast(t('safety.block.success', { handle }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      illustration={<Avatar user={user} size={72} />}
      title={t('safety.block.title')}
      body={t('safety.block.body', { handle })}
      error={error}
      confirm={{
        label: t('safety.block.confirm'),
        variant: 'destructive',
        isLoading: blockUser.isPending,
        isDisabled: !isOnline,
        onPress: () => blockUser.mutate(user.id, { onSuccess: handleBlocked }),
      }}
    />
  );
}
