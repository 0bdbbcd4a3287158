import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { StatusTile } from './status-tile';

/** Replaces the countdown from zero until the server reports the results. */
export function ClosedNotice() {
  const { t } = useTranslation();
  const caption = useIsOnline() ? t('home.closed.counting') : t('home.closed.offline');
  useAnnouncement(t('home.closed.title'));
  return <StatusTile icon="hourglass-outline" title={t('home.closed.title')} caption={caption} />;
}
