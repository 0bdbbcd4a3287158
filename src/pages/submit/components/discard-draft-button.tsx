import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { IconButton } from '@/shared/components/icon-button';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('submit.draft.discard')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('submit.draft.discardTitle')}
        body={t('submit.draft.discardBody')}
        confirm={{
          label: t('submit.draft.discard'),
          variant: 'destructive',
          onPress: confirmDiscard,
        }}
        cancel={{ label: t('submit.draft.keep') }}
      />
    </>
  );
}
