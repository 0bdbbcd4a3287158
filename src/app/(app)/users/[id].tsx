import { useLocalSearchParams } from 'expo-router';
import { UserProfileScreen } from '@/pages/profile/ui/user-profile-screen';

export default function UserRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserProfileScreen key={id} userId={id} />;
}
