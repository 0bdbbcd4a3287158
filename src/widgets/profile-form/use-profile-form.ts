import { useForm, useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';
import { normalizeHandle, useHandleCheck, useUpdateProfile } from '@/entities/account';
import { useUploadPhoto } from '@/entities/media';
import { hasErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import type { SourcePhoto } from '@/shared/services/types';

export type SavedProfile = Pick<Schemas['Account'], 'handle' | 'avatarKey'>;

/** `pickedPhoto` replaces `avatarKey` when the form is saved. */
type ProfileValues = { handle: string; avatarKey: string | null; pickedPhoto: SourcePhoto | null };

export function useProfileForm(savedProfile: SavedProfile, onSaved?: () => void) {
  const isOnline = useIsOnline();
  const upload = useUploadPhoto();
  const update = useUpdateProfile();
  const defaultValues: ProfileValues = {
    handle: savedProfile.handle ?? '',
    avatarKey: savedProfile.avatarKey,
    pickedPhoto: null,
  };
  const form = useForm({ defaultValues, onSubmit: ({ value }) => saveProfile(value) });
  const values = useStore(form.store, (state) => state.values);
  const handle = normalizeHandle(values.handle);
  const handleStatus = useHandleCheck(handle, savedProfile.handle);

  const isSaving = upload.isPending || update.isPending;
  const hasPhotoChange = values.pickedPhoto !== null || values.avatarKey !== savedProfile.avatarKey;
  const isSavable =
    handleStatus === 'unchanged'
      ? hasPhotoChange
      : handleStatus === 'available' || handleStatus === 'unknown';
  const canSubmit = isSavable && isOnline;

  // Runs after the render that turns the discard guard off, so that `onSaved` can navigate.
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (update.isSuccess) notifySaved();
  }, [update.isSuccess]);

  function saveProfile({ avatarKey, pickedPhoto }: ProfileValues) {
    if (!pickedPhoto) return updateProfile(avatarKey);
    // A retry reuses the upload of an earlier attempt.
    if (upload.data && upload.variables === pickedPhoto) return updateProfile(upload.data.key);
    upload.mutate(pickedPhoto, { onSuccess: ({ key }) => updateProfile(key) });
  }

  function updateProfile(avatarKey: string | null) {
    update.mutate(
      { handle, avatarKey },
      {
        onError: (error) => {
          if (hasErrorCode(error, 'media_not_found')) upload.reset();
        },
      },
    );
  }

  /** `null` removes the photo. */
  function changePhoto(photo: SourcePhoto | null) {
    form.setFieldValue('pickedPhoto', photo);
    form.setFieldValue('avatarKey', null);
    upload.reset();
  }

  function submitForm() {
    if (canSubmit) void form.handleSubmit();
  }

  return {
    values,
    handleStatus,
    isSaving,
    hasUnsavedChanges: (hasPhotoChange || handleStatus !== 'unchanged') && !update.isSuccess,
    canSubmit,
    // The handle field reports a taken handle.
    error: upload.error ?? (hasErrorCode(update.error, 'handle_taken') ? null : update.error),
    changeHandle: (text: string) => form.setFieldValue('handle', text),
    changePhoto,
    submitForm,
  };
}
