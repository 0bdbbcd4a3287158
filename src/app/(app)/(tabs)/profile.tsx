import { OwnProfileScreen } from '@/pages/profile/ui/own-profile-screen';

export default function ProfileRoute() {
  return <OwnProfileScreen />;
}
