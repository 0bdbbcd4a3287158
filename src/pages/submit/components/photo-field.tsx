import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { FieldMessage } from '@/shared/components/field-message';
import { spacing } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { PhotoSource, type PhotoSourceName } from '@/widgets/photo-source';
import type { PendingPhotos } from '../hooks/use-pending-photos';
import { PendingPhotoTile, PhotoTile } from './photo-tile';
import { RemovePhotoSheet } from './remove-photo-sheet';
import { SourceButtons } from './source-buttons';

const MAX_COUNT = INPUT_LIMITS.photoCount;

type PhotoFieldProps = {
  paths: string[];
  pending: PendingPhotos;
  isMissing: boolean;
  isDisabled: boolean;
  onChooseCover: (path: string) => void;
  onRemove: (path: string) => void;
};

export function PhotoField({
  paths,
  pending,
  isMissing,
  isDisabled,
  onChooseCover,
  onRemove,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const [source, setSource] = useState<PhotoSourceName | null>(null);
  const [pathToRemove, setPathToRemove] = useState<string | null>(null);
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const tileWidth = (rowWidth - (MAX_COUNT - 1) * spacing.sm) / MAX_COUNT;
  const freeCount = MAX_COUNT - paths.length - pending.photos.length;
  const { failedCount } = pending;

  function openSource(name: PhotoSourceName) {
    Keyboard.dismiss();
    setSource(name);
  }

  function getError() {
    if (failedCount > 0) return t('submit.photos.failedHint', { count: failedCount });
    return isMissing ? t('submit.photos.required') : undefined;
  }

  function getHint() {
    if (paths.length === 0) return t('submit.photos.firstHint');
    const lockHint = t('submit.edit.photosLocked');
    return paths.length > 1 ? `${t('submit.photos.coverHint')}\n${lockHint}` : lockHint;
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="smallStrong">{t('submit.photos.label')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('submit.photos.count', { photoCount: paths.length, maxCount: MAX_COUNT })}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {paths.map((path, index) => (
          <PhotoTile
            key={path}
            path={path}
            position={index + 1}
            width={tileWidth}
            isDisabled={isDisabled}
            onChooseCover={() => onChooseCover(path)}
            onRemove={() => setPathToRemove(path)}
          />
        ))}
        {pending.photos.map(({ id, hasFailed }, index) => (
          <PendingPhotoTile
            key={id}
            position={paths.length + index + 1}
            width={tileWidth}
            hasFailed={hasFailed}
            onRemove={() => pending.removePhoto(id)}
          />
        ))}
        {freeCount > 0 && (
          <SourceButtons
            isStacked={freeCount === 1}
            isInvalid={isMissing}
            isDisabled={isDisabled}
            onOpen={openSource}
          />
        )}
      </View>
      <FieldMessage error={getError()} hint={getHint()} />
      <PhotoSource
        source={source}
        maxCount={freeCount}
        onSourceChange={setSource}
        onPhotos={pending.enqueuePhotos}
      />
      <RemovePhotoSheet
        path={pathToRemove}
        onRemove={onRemove}
        onClose={() => setPathToRemove(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tiles: { height: 104, flexDirection: 'row', gap: spacing.sm },
});
