import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/entities/account';
import { ScreenHeader } from '@/shared/components/screen-header';
import { TextButton } from '@/shared/components/text-button';
import { spacing } from '@/shared/design/tokens';
import { FormHeading } from '@/widgets/account-form';
import { ProfileForm } from '@/widgets/profile-form';
import { usePushRegistration } from '@/widgets/push';

const EMPTY_PROFILE = { handle: null, avatarKey: null };

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  // Takes the device's token from a previous user who signed out while offline.
  usePushRegistration();
  const signOutButton = (
    <TextButton
      label={t('settings.signOut.action')}
      color="textSecondary"
      onPress={() => signOut.mutate()}
      style={{ paddingRight: spacing.xs }}
    />
  );

  return (
    <ProfileForm
      savedProfile={EMPTY_PROFILE}
      header={<ScreenHeader trailing={signOutButton} />}
      heading={
        <FormHeading title={t('auth.profileSetup.title')} body={t('auth.profileSetup.body')} />
      }
      submitLabel={t('common.continue')}
    />
  );
}
