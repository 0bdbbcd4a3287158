import { HomeScreen } from '@/pages/home/ui/home-screen';

export default function HomeRoute() {
  return <HomeScreen />;
}
