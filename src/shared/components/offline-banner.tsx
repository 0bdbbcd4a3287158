import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../connectivity/use-is-online';
import { createThemedStyles } from '../design/theme';
import { corners, spacing } from '../design/tokens';
import { toLocalTime } from '../i18n/dates';
import { AppText } from './app-text';
import { Icon } from './icon';

type OfflineBannerProps = {
  /** The `dataUpdatedAt` of the query on screen: 0 when nothing is cached. */
  savedAt?: number;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while online. Several are mounted at once, so none of them announces itself. */
export function OfflineBanner({ savedAt = 0, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <AppText variant="captionStrong" color="background" style={styles.text}>
        {formatBannerText(t, savedAt)}
      </AppText>
    </View>
  );
}

function formatBannerText(t: TFunction, savedAt: number): string {
  if (savedAt === 0) return t('common.offline.label');
  const time = toLocalTime(savedAt);
  return time.hasSame(DateTime.now(), 'day')
    ? t('common.offline.banner', { time: time.toLocaleString(DateTime.TIME_SIMPLE) })
    : t('common.offline.bannerWithDate', {
        date: time.toLocaleString({ day: 'numeric', month: 'short' }),
      });
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    ...corners.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.textPrimary,
  },
  text: { flexShrink: 1 },
}));
