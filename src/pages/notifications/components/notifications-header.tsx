import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMarkAllRead } from '@/entities/notification';
import { AppText } from '@/shared/components/app-text';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { TextButton } from '@/shared/components/text-button';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { sizes, spacing } from '@/shared/design/tokens';
import { translateError } from '@/shared/i18n/error-message';

type NotificationsHeaderProps = { hasUnread: boolean; savedAt: number };

export function NotificationsHeader({ hasUnread, savedAt }: NotificationsHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const markRead = useMarkAllRead();

  function markAllRead() {
    markRead.mutate(
      {},
      {
        onSuccess: () => AccessibilityInfo.announceForAccessibility(t('notifications.allRead')),
        onError: (error) => showToast(translateError(t, error)),
      },
    );
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {savedAt > 0 && <OfflineBanner savedAt={savedAt} />}
      <View style={styles.titleRow}>
        <AppText isHeader variant="display" style={styles.title}>
          {t('notifications.title')}
        </AppText>
        {hasUnread && (
          <TextButton
            label={t('notifications.markAllRead')}
            isDisabled={!isOnline}
            onPress={markAllRead}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
