import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

type DiscardGuardProps = {
  isEnabled: boolean;
  body: string;
  /** The title and the labels default to those for unsaved changes. */
  title?: string;
  discardLabel?: string;
  keepLabel?: string;
};

/** Asks before the screen closes by its button, the back gesture or Android's back button. */
export function DiscardGuard({
  isEnabled,
  title,
  body,
  discardLabel,
  keepLabel,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isOpen
      onClose={() => setBlockedAction(null)}
      title={title ?? t('common.discardChanges.title')}
      body={body}
      confirm={{
        label: discardLabel ?? t('common.discardChanges.confirm'),
        variant: 'destructive',
        onPress: () => {
          setBlockedAction(null);
          // The navigator lets an action through when it is dispatched a second time.
          navigation.dispatch(blockedAction);
        },
      }}
      cancel={{ label: keepLabel ?? t('common.discardChanges.cancel') }}
    />
  );
}
