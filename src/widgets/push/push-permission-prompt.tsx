import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '@/entities/notification';
import { Mascot } from '@/shared/art/mascot';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { useServices } from '@/shared/services/services-context';
import { useIsPromptDue } from './use-is-prompt-due';

// Not per user, because the permission belongs to the device.
const SHOWN_STORAGE_KEY = 'push-prompt-shown';
/** Lets the user see the result of the vote or submission first. */
const PROMPT_DELAY_MS = 1200;

/** Explains pushes before the system asks for permission, at most once on a device. */
export function PushPermissionPrompt() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { status, requestPermission } = usePushPermission();
  const shouldOpen = useIsPromptDue() && status === 'undetermined';
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!shouldOpen) return;
    async function openOnce() {
      if (await AsyncStorage.getItem(SHOWN_STORAGE_KEY)) return;
      setIsOpen(true);
      await AsyncStorage.setItem(SHOWN_STORAGE_KEY, 'true');
    }
    const timer = setTimeout(() => openOnce().catch(crashReporter.reportError), PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldOpen, crashReporter]);

  function acceptPrompt() {
    setIsOpen(false);
    requestPermission();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      illustration={<Mascot mood="happy" size={130} />}
      title={t('notifications.prompt.title')}
      body={t('notifications.prompt.body')}
      confirm={{
        label: t('notifications.prompt.allow'),
        icon: 'notifications',
        onPress: acceptPrompt,
      }}
      cancel={{ label: t('notifications.prompt.decline') }}
    />
  );
}
