import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/app-text';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { useServices } from '@/shared/services/services-context';
import { useViewerId } from '@/shared/session/session-store';
import { AccountActions } from '../components/account-actions';
import { GeneralSettings } from '../components/general-settings';
import { NotificationSettings } from '../components/notification-settings';
import { ProfileCard } from '../components/profile-card';

export function SettingsMenuScreen() {
  const { t } = useTranslation();
  const { release } = useServices();
  const viewerId = useViewerId();

  return (
    <ScrollScreen title={t('settings.title')}>
      <OfflineBanner />
      {!!viewerId && <ProfileCard userId={viewerId} />}
      <NotificationSettings />
      <GeneralSettings />
      <AccountActions />
      <AppText selectable variant="caption" color="textSecondary" align="center">
        {t('settings.release', { release })}
      </AppText>
    </ScrollScreen>
  );
}
