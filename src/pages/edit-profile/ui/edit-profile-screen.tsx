import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { ScreenHeader } from '@/shared/components/screen-header';
import { showToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';
import { AccountFallback } from '@/widgets/account-form';
import { ProfileForm } from '@/widgets/profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const header = <ScreenHeader title={t('settings.profile.title')} onBack={goBack} />;

  function finishEditing() {
    showToast(t('settings.profile.saved'));
    goBack();
  }

  if (!accountQuery.data) return <AccountFallback header={header} query={accountQuery} />;
  return (
    <ProfileForm
      savedProfile={accountQuery.data}
      header={header}
      submitLabel={t('common.save')}
      onSaved={finishEditing}
    />
  );
}
