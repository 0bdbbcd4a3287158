import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';

/** Asks before the screen closes by its button, the back gesture or Android's back button. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    // The navigator lets an action through when it is dispatched a second time.
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('submit.edit.discardTitle')}
      body={t('submit.edit.discardBody')}
      confirm={{ label: t('submit.edit.discard'), variant: 'destructive', onPress: discardChanges }}
      cancel={{ label: t('submit.edit.keepEditing') }}
    />
  );
}
