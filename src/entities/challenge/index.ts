export { currentChallengeQuery, useCurrentChallenge } from './hooks/use-current-challenge';
export { useFinishedChallenges } from './hooks/use-finished-challenges';
