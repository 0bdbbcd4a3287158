import { ChallengeHomeScreen } from '@/pages/home/ui/challenge-home-screen';

export default function HomeRoute() {
  return <ChallengeHomeScreen />;
}
