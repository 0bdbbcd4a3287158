import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { StatusBarBackdrop } from '@/shared/components/status-bar-backdrop';
import { useViewerId } from '@/shared/session/session-store';
import { ProfileContent } from '../components/profile-content';
import { SettingsButton } from '../components/settings-button';

export function OwnProfileScreen() {
  const viewerId = useViewerId();
  const tabBarInset = useTabBarInset();
  if (!viewerId) return null;
  return (
    <>
      <ProfileContent userId={viewerId} bottomInset={tabBarInset} action={<SettingsButton />} />
      <StatusBarBackdrop />
    </>
  );
}
