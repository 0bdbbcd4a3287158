import { useQueryClient } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { toLocalTime } from '@/shared/i18n/dates';
import { formatRank } from '@/shared/i18n/rank';
import { findCachedUser } from '../model/cached-user';
import { IdentitySkeleton, StatsSkeleton } from './profile-skeleton';

type ProfileSummaryProps = {
  userId: string;
  profile: Schemas['Profile'] | undefined;
  isLoading: boolean;
  action: ReactNode;
};

export function ProfileSummary({ userId, profile, isLoading, action }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const user = profile ?? findCachedUser(queryClient, userId);

  return (
    <>
      <View style={styles.identity}>
        {user && <Identity user={user} createdAt={profile?.createdAt} />}
        {!user && isLoading && <IdentitySkeleton />}
        {!user && !isLoading && (
          <AppText isHeader variant="display" style={styles.names}>
            {t('common.tabs.profile')}
          </AppText>
        )}
        {action}
      </View>
      {profile && <Stats profile={profile} />}
      {isLoading && <StatsSkeleton />}
    </>
  );
}

function Identity({ user, createdAt }: { user: Schemas['UserSummary']; createdAt?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Avatar user={user} size={68} />
      <View style={styles.names}>
        <AppText isHeader variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatHandle(t, user)}
        </AppText>
        {!!createdAt && (
          <AppText variant="small" color="textSecondary">
            {t('profile.bakingSince', { month: formatMonth(createdAt) })}
          </AppText>
        )}
      </View>
    </>
  );
}

/** Adds the year once the month's name alone could be ambiguous. */
function formatMonth(isoTime: string): string {
  const time = toLocalTime(isoTime);
  const isRecent = time > DateTime.now().minus({ months: 11 });
  return time.toLocaleString({ month: 'long', year: isRecent ? undefined : 'numeric' });
}

function Stats({ profile }: { profile: Schemas['Profile'] }) {
  const { totalPoints, submissionCount, bestRank } = profile;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stats}>
      <Stat
        value={t('common.number', { value: totalPoints })}
        caption={t('profile.stats.points', { count: totalPoints })}
      />
      <Stat
        value={t('common.number', { value: submissionCount })}
        caption={t('profile.stats.pizzas', { count: submissionCount })}
      />
      <Stat
        value={bestRank ? formatRank(t, bestRank) : t('profile.stats.noRank')}
        caption={t('profile.stats.bestRank')}
        label={bestRank ? undefined : t('profile.stats.noRankLabel')}
      />
    </View>
  );
}

type StatProps = { value: string; caption: string; label?: string };

function Stat({ value, caption, label = `${value} ${caption}` }: StatProps) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={label} style={styles.stat}>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  stats: { flexDirection: 'row', gap: spacing.sm },
  stat: {
    ...corners.lg,
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
