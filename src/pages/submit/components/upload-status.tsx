import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftUpload } from '@/entities/draft';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { ProgressBar } from '@/shared/components/progress-bar';
import { TextButton } from '@/shared/components/text-button';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { spacing } from '@/shared/design/tokens';

export function UploadStatus({ upload, photoCount }: { upload: DraftUpload; photoCount: number }) {
  const { t } = useTranslation();
  const { photoIndex, fraction } = upload.progress;
  const isPosting = photoIndex === null;
  const label = isPosting
    ? t('submit.upload.posting')
    : t('submit.upload.photo', { position: photoIndex + 1, photoCount });
  useAnnouncement(label);

  return (
    <>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar label={label} progress={fraction} />
        </View>
        <AppText variant="small" color="textSecondary" style={styles.percent}>
          {t('submit.upload.percent', { value: fraction })}
        </AppText>
        <TextButton label={t('common.cancel')} isDisabled={isPosting} onPress={upload.cancel} />
      </View>
      {/* Takes the submit button's position, where the second tap of a double tap must do nothing. */}
      <Button isLoading variant="tonal" label={label} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  bar: { flex: 1 },
  percent: { minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
