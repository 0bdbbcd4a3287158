import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/entities/account';
import { Mascot } from '@/shared/art/mascot';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';

export function AccountActions() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOut.mutate();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          label={t('settings.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('settings.deleteAccount.action')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        illustration={<Mascot mood="sleeping" size={112} />}
        title={t('settings.signOut.title')}
        body={t('settings.signOut.body')}
        confirm={{ label: t('settings.signOut.action'), onPress: confirmSignOut }}
      />
    </>
  );
}
