import { useStore } from '@tanstack/react-form';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { hasContent, useDraftEditor, useSubmitDraft, type Draft } from '@/entities/draft';
import type { Schemas } from '@/shared/api/schemas';
import { FormScreen } from '@/shared/components/form-screen';
import { InlineAlert } from '@/shared/components/inline-alert';
import { ScreenHeader } from '@/shared/components/screen-header';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import { SubmissionFields, useSubmissionForm } from '@/widgets/submission-fields';
import { usePendingPhotos } from '../hooks/use-pending-photos';
import { DiscardDraftButton } from './discard-draft-button';
import { DraftStatus } from './draft-status';
import { PhotoField } from './photo-field';
import { SubmitFooter } from './submit-footer';

type DraftFormProps = { draft: Draft; current: Schemas['CurrentChallenge'] };

export function DraftForm({ draft, current }: DraftFormProps) {
  const { t } = useTranslation();
  const editor = useDraftEditor();
  const pending = usePendingPhotos(editor);
  const upload = useSubmitDraft(editor);
  const { photos, ingredients, ovenType, description } = draft;
  // The form owns the text from here on, and copies each change into the draft.
  const [defaultValues] = useState({ ingredients, ovenType, description });

  const form = useSubmissionForm({
    defaultValues,
    onChange: (values) => void editor.updateDraft(() => values),
    onSubmit: (text) => {
      // A posted entry cannot get its failed photo later, so the user removes or replaces it first.
      if (photos.length === 0 || pending.failedCount > 0 || !current.challenge) return;
      upload.start({ ...text, photos, challengeId: current.challenge.id });
    },
  });
  const hasAttempted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const isTextValid = useStore(form.store, (state) => state.isValid);
  const isPhotoMissing = hasAttempted && photos.length === 0 && !pending.isConverting;
  const hasFailedPhoto = hasAttempted && pending.failedCount > 0;

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit();
  }

  // An upload error can name a photo by its position, which these two change.
  function chooseCover(path: string) {
    upload.reset();
    void editor.chooseCover(path);
  }

  function removePhoto(path: string) {
    upload.reset();
    void editor.removePhoto(path);
  }

  function moveToChallenge(challengeId: string) {
    upload.reset();
    void editor.updateDraft(() => ({ challengeId }));
  }

  function discardDraft() {
    editor.clearDraft();
    goBack();
  }

  const canDiscard = hasContent(draft) && !upload.isActive && !pending.isConverting;
  return (
    <FormScreen
      hasFooterDivider
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('submit.title')}
          subtitle={
            <DraftStatus
              isSaved={hasContent(draft) && !editor.hasSaveFailed}
              challenge={current.challenge}
            />
          }
          onClose={goBack}
          trailing={canDiscard && <DiscardDraftButton onDiscard={discardDraft} />}
        />
      }
      footer={
        <>
          {editor.hasSaveFailed && <InlineAlert message={t('submit.draft.saveFailed')} />}
          <SubmitFooter
            draft={draft}
            current={current}
            upload={upload}
            isIncomplete={isPhotoMissing || hasFailedPhoto || !isTextValid}
            isConverting={pending.isConverting}
            onSubmit={submitForm}
            onMoveToChallenge={moveToChallenge}
          />
        </>
      }
    >
      <PhotoField
        paths={photos.map(({ path }) => path)}
        pending={pending}
        isMissing={isPhotoMissing}
        isDisabled={upload.isActive}
        onChooseCover={chooseCover}
        onRemove={removePhoto}
      />
      <SubmissionFields form={form} isDisabled={upload.isActive} />
      {/* Waits for focus: a push tap during the upload can open a screen above this one. */}
      {upload.submission && <Redirect href={`/submissions/${upload.submission.id}`} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
