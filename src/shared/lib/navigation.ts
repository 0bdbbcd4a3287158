import { router } from 'expo-router';

export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// `navigate`, unlike `push`, opens one screen for a double tap.
export function openSubmission(submissionId: string) {
  router.navigate(`/submissions/${submissionId}`);
}

export function openProfile(userId: string) {
  router.navigate(`/users/${userId}`);
}

export function openResults(challengeId: string) {
  router.navigate({ pathname: '/leaderboard', params: { challengeId } });
}
