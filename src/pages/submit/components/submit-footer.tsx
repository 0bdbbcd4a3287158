import type { TFunction } from 'i18next';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasContent, type Draft, type DraftUpload } from '@/entities/draft';
import { hasErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { Button } from '@/shared/components/button';
import { InlineAlert } from '@/shared/components/inline-alert';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { translateError } from '@/shared/i18n/error-message';
import { UploadStatus } from './upload-status';

type SubmitFooterProps = {
  draft: Draft;
  current: Schemas['CurrentChallenge'];
  upload: DraftUpload;
  isIncomplete: boolean;
  isConverting: boolean;
  onSubmit: () => void;
  onMoveToChallenge: (challengeId: string) => void;
};

export function SubmitFooter(props: SubmitFooterProps) {
  const { draft, current, upload, onMoveToChallenge } = props;
  const { challenge, viewer } = current;

  if (upload.isActive) return <UploadStatus upload={upload} photoCount={draft.photos.length} />;

  // After a lost response the submission may be this draft, which only Retry can confirm.
  const isOutcomeUnknown = !!upload.error && !hasErrorCode(upload.error, 'already_submitted');
  if (viewer.submission && !isOutcomeUnknown) return <AlreadySubmitted {...viewer.submission} />;

  const isFromEarlierWeek =
    hasContent(draft) && draft.challengeId !== null && draft.challengeId !== challenge?.id;
  if (challenge && isFromEarlierWeek) {
    return <NewWeekOffer challenge={challenge} onAccept={() => onMoveToChallenge(challenge.id)} />;
  }
  return <SubmitAction {...props} />;
}

function AlreadySubmitted({ id, isHidden }: { id: string; isHidden: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <InlineAlert tone="info" message={t('errors.already_submitted')} />
      {!isHidden && (
        <Button label={t('home.viewEntry')} onPress={() => router.replace(`/submissions/${id}`)} />
      )}
    </>
  );
}

type NewWeekOfferProps = { challenge: Schemas['Challenge']; onAccept: () => void };

function NewWeekOffer({ challenge: { title, weekNumber }, onAccept }: NewWeekOfferProps) {
  const { t } = useTranslation();
  return (
    <>
      <InlineAlert
        tone="info"
        icon="time-outline"
        message={t('submit.draft.earlierWeek', { title })}
      />
      <Button
        variant="tonal"
        label={t('submit.draft.useForWeek', { weekNumber })}
        onPress={onAccept}
      />
    </>
  );
}

function SubmitAction({
  current,
  upload,
  isIncomplete,
  isConverting,
  onSubmit,
}: SubmitFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!current.challenge) {
    return (
      <>
        <InlineAlert tone="info" icon="time-outline" message={t('submit.upload.closed')} />
        <Button label={t('home.submit')} isDisabled />
      </>
    );
  }

  const error =
    isIncomplete && isOnline
      ? t('submit.fields.incomplete')
      : getUploadErrorMessage(t, upload, isOnline);
  return (
    <>
      {error && <InlineAlert message={error} />}
      {!error && !isOnline && (
        <InlineAlert
          tone="info"
          icon="cloud-offline-outline"
          message={t('submit.upload.offline')}
        />
      )}
      <Button
        label={upload.error ? t('submit.upload.retry') : t('home.submit')}
        icon={upload.error ? 'refresh' : undefined}
        isDisabled={!isOnline || isConverting}
        onPress={onSubmit}
      />
    </>
  );
}

function getUploadErrorMessage(t: TFunction, { error, progress }: DraftUpload, isOnline: boolean) {
  if (!error) return undefined;
  if (!isOnline) return t('submit.upload.stoppedOffline');
  if (hasErrorCode(error, 'challenge_closed')) return t('submit.upload.closed');
  if (hasErrorCode(error, 'offline', 'internal_error')) return t('submit.upload.stopped');
  if (
    hasErrorCode(error, 'unsupported_image', 'payload_too_large') &&
    progress.photoIndex !== null
  ) {
    return t('submit.upload.photoRefused', { position: progress.photoIndex + 1 });
  }
  return translateError(t, error);
}
