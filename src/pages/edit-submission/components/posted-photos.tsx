import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { FieldLabel } from '@/shared/components/field-label';
import { FieldMessage } from '@/shared/components/field-message';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { corners, spacing } from '@/shared/design/tokens';

export function PostedPhotos({ photos }: { photos: Schemas['Photo'][] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <FieldLabel label={t('submit.photos.label')} />
      <View style={styles.photos}>
        {photos.map((photo) => (
          <RemotePhoto key={photo.key} photo={photo} size="thumbnail" style={styles.photo} />
        ))}
      </View>
      <FieldMessage hint={t('submit.edit.photosLocked')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  photos: { flexDirection: 'row', gap: spacing.sm },
  photo: { ...corners.md, flexShrink: 1, width: 82, height: 82 },
});
