import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavePushToken } from '@/entities/notification';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useServices } from '@/shared/services/services-context';
import { useSessionStore, useViewerId } from '@/shared/session/session-store';

/** Registers the device at each sign-in, launch, reconnection and change of language. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { push } = useServices();
  const userId = useViewerId();
  const isOnline = useIsOnline();
  const { mutate: savePushToken } = useSavePushToken();

  useEffect(() => {
    if (!userId || !isOnline) return;
    const channelNames = {
      activity: t('notifications.channels.activity'),
      contest: t('notifications.channels.contest'),
    };
    // A device without a token, such as an Android without Google services, works without pushes.
    push.register({ userId, channelNames, onToken: savePushToken }).catch(() => undefined);
  }, [push, userId, isOnline, t, savePushToken]);

  // Not an unmount cleanup: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) void push.unregister();
      }),
    [push],
  );
}
