import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useNotificationPrefs,
  usePushPermission,
  useUpdateNotificationPrefs,
} from '@/entities/notification';
import { AppText } from '@/shared/components/app-text';
import { ListGroup } from '@/shared/components/list-group';
import { SwitchRow } from '@/shared/components/list-row';
import { SkeletonBlock, SkeletonGroup } from '@/shared/components/skeleton';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { translateError } from '@/shared/i18n/error-message';
import { useServices } from '@/shared/services/services-context';
import { NoticeRow } from './notice-row';

const PREFERENCES = [
  { name: 'votes', icon: 'heart-outline' },
  { name: 'comments', icon: 'chatbubble-outline' },
  { name: 'challenges', icon: 'pizza-outline' },
  { name: 'results', icon: 'trophy-outline' },
] as const;

export function NotificationSettings() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ListGroup title={t('notifications.settings.title')}>
      <PermissionRow />
      <PreferenceRows />
      {!isOnline && (
        <AppText variant="small" color="textSecondary" style={styles.note}>
          {t('notifications.settings.offline')}
        </AppText>
      )}
    </ListGroup>
  );
}

function PermissionRow() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = usePushPermission();
  if (!status || status === 'granted') return null;

  const isDenied = status === 'denied';
  return (
    <NoticeRow
      icon="notifications-off-outline"
      message={t(`notifications.settings.${status}`)}
      action={t(isDenied ? 'common.openSettings' : 'notifications.prompt.allow')}
      onPress={isDenied ? () => void openSystemSettings() : requestPermission}
    />
  );
}

function PreferenceRows() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, prefs } = useNotificationPrefs();
  const updatePrefs = useUpdateNotificationPrefs((error) => showToast(translateError(t, error)));

  if (prefs) {
    return PREFERENCES.map(({ name, icon }) => (
      <SwitchRow
        key={name}
        label={t(`notifications.settings.${name}`)}
        icon={icon}
        isOn={prefs[name]}
        isDisabled={!isOnline}
        onChange={(isOn) => updatePrefs.mutate({ [name]: isOn })}
      />
    ));
  }
  if (!isOnline) return null;
  if (query.isError) {
    return (
      <NoticeRow
        icon="alert-circle-outline"
        message={t('notifications.settings.loadError')}
        action={t('common.tryAgain')}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      {PREFERENCES.map(({ name }) => (
        <View key={name} style={styles.skeletonRow}>
          <SkeletonBlock width="45%" height={16} on="surface" />
          <SkeletonBlock width={46} height={28} on="surface" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  note: { padding: 14 },
  skeletonRow: {
    height: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
});
