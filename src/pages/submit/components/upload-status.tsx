import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftUpload } from '@/entities/draft';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { ProgressBar } from '@/shared/components/progress-bar';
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
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText color="textSecondary" style={styles.percent}>
          {t('submit.upload.percent', { value: fraction })}
        </AppText>
      </View>
      <ProgressBar label={label} progress={fraction} />
      <Button
        variant="plain"
        label={t('common.cancel')}
        isDisabled={isPosting}
        onPress={upload.cancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  label: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
