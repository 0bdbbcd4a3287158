import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { corners } from '@/shared/design/tokens';
import { useServices } from '@/shared/services/services-context';

type RemovePhotoSheetProps = {
  /** The photo to ask about, or null while the sheet is closed. */
  path: string | null;
  onRemove: (path: string) => void;
  onClose: () => void;
};

export function RemovePhotoSheet({ path, onRemove, onClose }: RemovePhotoSheetProps) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  if (path === null) return null;

  const confirmRemoval = () => {
    onClose();
    onRemove(path);
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      illustration={
        <Image
          source={{ uri: photoFiles.resolveUri(path) }}
          accessibilityLabel=""
          style={styles.photo}
        />
      }
      title={t('submit.photos.removeTitle')}
      body={t('submit.photos.removeBody')}
      confirm={{
        label: t('submit.photos.removeConfirm'),
        variant: 'destructive',
        onPress: confirmRemoval,
      }}
    />
  );
}

const styles = StyleSheet.create({ photo: { ...corners.lg, width: 140, height: 140 } });
