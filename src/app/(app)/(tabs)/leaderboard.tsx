export { LeaderboardScreen as default } from '@/pages/leaderboard/ui/leaderboard-screen';
