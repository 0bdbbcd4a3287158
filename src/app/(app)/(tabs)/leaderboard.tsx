import { LeaderboardScreen } from '@/pages/leaderboard/ui/leaderboard-screen';

export default function LeaderboardRoute() {
  return <LeaderboardScreen />;
}
