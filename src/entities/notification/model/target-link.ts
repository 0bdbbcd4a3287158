import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';
import type { Schemas } from '@/shared/api/schemas';

type Target = Pick<Schemas['Notification'], 'type' | 'targetId'>;

const TAB_PATHS = ['/', '/leaderboard'];

/** Returns the deep link that a notification opens, from its row or from a push. */
export function createTargetLink({ type, targetId }: Target): string {
  switch (type) {
    case 'vote':
      return createURL(`/submissions/${targetId}`);
    case 'comment':
      return createURL(`/submissions/${targetId}?section=comments`);
    case 'challenge':
      return createURL('/');
    case 'result':
      return createURL(`/leaderboard?challengeId=${targetId}`);
  }
}

/** Opens a deep link of this app in the router, without passing it through the operating system. */
export function openLink(url: string) {
  const { path, queryParams } = parse(url);
  const href = { pathname: `/${path ?? ''}`, params: queryParams ?? {} };
  // From a pushed screen, `navigate` would push a second tab navigator.
  if (TAB_PATHS.includes(href.pathname) && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
