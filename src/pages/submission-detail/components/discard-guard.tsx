import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';

/** Asks before the screen closes by its button, the iOS swipe or Android's back button. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isOpen
      onClose={() => setBlockedAction(null)}
      title={t('comments.discard.title')}
      body={t('comments.discard.body')}
      confirm={{
        label: t('comments.discard.confirm'),
        variant: 'destructive',
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancel={{ label: t('comments.discard.cancel') }}
    />
  );
}
