export { useChallengeSync } from './hooks/use-challenge-sync';
export { currentChallengeQuery, useCurrentChallenge } from './hooks/use-current-challenge';
export { useFinishedChallenges } from './hooks/use-finished-challenges';
export { useHasPassed, useServerClock } from './hooks/use-server-clock';
