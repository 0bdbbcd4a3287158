import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '@/entities/user';
import { hasErrorCode } from '@/shared/api/api-error';
import { IconButton } from '@/shared/components/icon-button';
import { MascotMessage } from '@/shared/components/mascot-message';
import { ScreenHeader } from '@/shared/components/screen-header';
import { createThemedStyles } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';
import { SafetyMenu } from '@/widgets/safety-menu';
import { ProfileContent } from '../components/profile-content';
import { SettingsButton } from '../components/settings-button';

export function UserProfileScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isViewer = useViewerId() === userId;
  const { data: profile, error } = useProfile(userId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A link with a malformed id fails validation.
  const isUnavailable = hasErrorCode(error, 'not_found', 'validation_failed');

  return (
    <View style={styles.screen}>
      {isUnavailable ? (
        <UnavailableProfile />
      ) : (
        <>
          <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
            <IconButton
              icon="chevron-back"
              label={t('components.back')}
              variant="background"
              onPress={goBack}
            />
            {isViewer && <SettingsButton />}
            {!isViewer && profile && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common.moreOptions')}
                variant="background"
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </View>
          <ProfileContent userId={userId} bottomInset={insets.bottom + spacing.lg} isBelowToolbar />
        </>
      )}
      {/* Outside the condition: a block makes the profile unavailable before `onBlocked` runs. */}
      <SafetyMenu
        target={isMenuOpen && profile ? { type: 'user', id: userId, author: profile } : null}
        onClose={() => setIsMenuOpen(false)}
        onBlocked={goBack}
      />
    </View>
  );
}

function UnavailableProfile() {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader onBack={goBack} />
      <MascotMessage
        mood="worried"
        title={t('profile.unavailable.title')}
        body={t('profile.unavailable.body')}
        action={{ label: t('profile.unavailable.action'), onPress: goBack }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
