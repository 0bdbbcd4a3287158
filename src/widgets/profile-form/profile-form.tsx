import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPhotoUrl } from '@/shared/api/photo-url';
import { Button } from '@/shared/components/button';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormScreen } from '@/shared/components/form-screen';
import { FormAlert } from '@/widgets/account-form';
import { AvatarPicker } from './avatar-picker';
import { HandleField } from './handle-field';
import { useProfileForm, type SavedProfile } from './use-profile-form';

type ProfileFormProps = {
  savedProfile: SavedProfile;
  header: ReactNode;
  heading?: ReactNode;
  submitLabel: string;
  onSaved?: () => void;
};

/** A whole screen that edits the handle and the photo. */
export function ProfileForm({
  savedProfile,
  header,
  heading,
  submitLabel,
  onSaved,
}: ProfileFormProps) {
  const { t } = useTranslation();
  const form = useProfileForm(savedProfile, onSaved);
  const { handle, avatarKey, pickedPhoto } = form.values;

  return (
    <FormScreen
      header={header}
      footer={
        <>
          <FormAlert error={form.error} />
          <Button
            label={submitLabel}
            isLoading={form.isSaving}
            isDisabled={!form.canSubmit}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {heading}
      <AvatarPicker
        photoUri={pickedPhoto?.uri ?? (avatarKey && getPhotoUrl(avatarKey, 'feed'))}
        isDisabled={form.isSaving}
        onChange={form.changePhoto}
      />
      <HandleField
        value={handle}
        status={form.handleStatus}
        readOnly={form.isSaving}
        onChangeText={form.changeHandle}
        onSubmitEditing={form.submitForm}
      />
      <DiscardGuard
        isEnabled={savedProfile.handle !== null && form.hasUnsavedChanges}
        body={t('settings.profile.discardBody')}
      />
    </FormScreen>
  );
}
