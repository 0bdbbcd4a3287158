export { useLeaderboard } from './hooks/use-leaderboard';
export { getMedalColor, isOnPodium } from './model/rows';
