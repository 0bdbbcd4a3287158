import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { QueryFallback } from '@/shared/components/query-fallback';
import { ScreenHeader } from '@/shared/components/screen-header';
import { ScrollScreen } from '@/shared/components/scroll-screen';
import { showToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';
import { ProfileForm, ProfileFormSkeleton } from '@/widgets/profile-form';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const title = t('settings.profile.title');

  function finishEditing() {
    showToast(t('settings.profile.saved'));
    goBack();
  }

  if (!accountQuery.data) {
    return (
      <ScrollScreen title={title}>
        <QueryFallback query={accountQuery} skeleton={<ProfileFormSkeleton />} />
      </ScrollScreen>
    );
  }
  return (
    <ProfileForm
      savedProfile={accountQuery.data}
      header={<ScreenHeader title={title} onBack={goBack} />}
      submitLabel={t('common.save')}
      onSaved={finishEditing}
    />
  );
}
