import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';
import { useServices } from '@/shared/services/services-context';

type TileProps = {
  /** Counts from 1. The photo at position 1 is the cover. */
  position: number;
  width: number;
  onRemove: () => void;
};

type PhotoTileProps = TileProps & { path: string; isDisabled: boolean; onChooseCover: () => void };

export function PhotoTile({
  path,
  position,
  width,
  isDisabled,
  onChooseCover,
  onRemove,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoFiles } = useServices();
  const isCover = position === 1;

  return (
    <View style={{ width }}>
      <SpringPressable
        aria-label={t(isCover ? 'submit.photos.coverLabel' : 'submit.photos.makeCover', {
          position,
        })}
        disabled={isDisabled || isCover}
        hasHaptic
        onPress={onChooseCover}
        style={styles.tile}
      >
        <Image
          source={{ uri: photoFiles.resolveUri(path) }}
          accessibilityLabel=""
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
        {isCover && (
          <View style={styles.cover}>
            <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t('submit.photos.cover')}
            </AppText>
          </View>
        )}
      </SpringPressable>
      {!isDisabled && <RemoveButton position={position} onRemove={onRemove} />}
    </View>
  );
}

export function PendingPhotoTile({
  position,
  width,
  hasFailed,
  onRemove,
}: TileProps & { hasFailed: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useActiveTheme();

  return (
    <View style={{ width }}>
      <View
        accessible
        role="img"
        aria-label={t(hasFailed ? 'submit.photos.failed' : 'submit.photos.preparing', { position })}
        style={[styles.tile, hasFailed && styles.failedTile]}
      >
        {hasFailed ? (
          <Icon name="alert-circle" size={28} color="error" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      {hasFailed && <RemoveButton position={position} onRemove={onRemove} />}
    </View>
  );
}

function RemoveButton({ position, onRemove }: Omit<TileProps, 'width'>) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SpringPressable
      aria-label={t('submit.photos.remove', { position })}
      onPress={onRemove}
      style={styles.removeTarget}
    >
      <View style={styles.removeCircle}>
        <Icon name="close" size={15} color="onPhoto" />
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    ...corners.md,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  failedTile: {
    borderWidth: 1.5,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  cover: {
    ...corners.full,
    position: 'absolute',
    left: 5,
    bottom: 5,
    maxWidth: '88%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.background,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeCircle: {
    ...corners.full,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.photoOverlay,
  },
}));
