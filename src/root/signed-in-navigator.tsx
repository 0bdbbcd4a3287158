import { Stack } from 'expo-router';
import { useLocaleSync } from '@/entities/account';
import { useChallengeSync } from '@/entities/challenge';
import { BadgeCelebration } from '@/widgets/badge-celebration';
import { PushListener, PushPermissionPrompt } from '@/widgets/push';

// These are stack cards, because a native modal would cover the root's sheets and toasts.
const ROUTE_ANIMATIONS: Record<string, 'slide_from_bottom' | 'fade'> = {
  submit: 'slide_from_bottom',
  'submissions/[id]/edit': 'slide_from_bottom',
  'submissions/[id]/photos': 'fade',
};

export function SignedInNavigator() {
  useChallengeSync();
  useLocaleSync();

  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: ROUTE_ANIMATIONS[route.name],
        })}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <BadgeCelebration />
      <PushListener />
      <PushPermissionPrompt />
    </>
  );
}
