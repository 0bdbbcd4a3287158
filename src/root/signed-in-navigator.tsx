import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocaleSync } from '@/entities/account';
import { useChallengeSync } from '@/entities/challenge';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { BadgeCelebration } from '@/widgets/badge-celebration';
import { PushListener, PushPermissionPrompt } from '@/widgets/push';

// These are stack cards, because a native modal would cover the root's sheets and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;
// iOS 26 starts the back gesture anywhere on the screen, where it would compete with photo paging.
const PAGING_OPTIONS = { fullScreenGestureEnabled: false };
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function SignedInNavigator() {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? undefined : t('common.offline.title'));
  useChallengeSync();
  useLocaleSync();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="submit" options={FORM_OPTIONS} />
        <Stack.Screen name="submissions/[id]/edit" options={FORM_OPTIONS} />
        <Stack.Screen name="submissions/[id]/index" options={PAGING_OPTIONS} />
        <Stack.Screen name="submissions/[id]/photos" options={VIEWER_OPTIONS} />
      </Stack>
      <BadgeCelebration />
      <PushListener />
      <PushPermissionPrompt />
    </>
  );
}
