import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Mascot } from '@/shared/art/mascot';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { MenuSheet, type MenuAction } from '@/shared/components/menu-sheet';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';
import type { SourcePhoto } from '@/shared/services/types';
import { PhotoSource, type PhotoSourceName } from '@/widgets/photo-source';

const SHORT_WINDOW_HEIGHT = 640;

/** A short screen gets a smaller avatar, so that the handle's message stays in view. */
export function useAvatarSize(): number {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 140;
}

type AvatarPickerProps = {
  photoUri: string | null;
  isDisabled: boolean;
  /** Called with `null` when the user removes the photo. */
  onChange: (photo: SourcePhoto | null) => void;
};

export function AvatarPicker({ photoUri, isDisabled, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useAvatarSize();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [source, setSource] = useState<PhotoSourceName | null>(null);
  const label = photoUri ? t('auth.photo.change') : t('auth.photo.add');

  const sourceActions: MenuAction[] = [
    { label: t('auth.photo.camera'), icon: 'camera-outline', onPress: () => setSource('camera') },
    { label: t('auth.photo.library'), icon: 'images-outline', onPress: () => setSource('library') },
  ];
  const removeAction: MenuAction = {
    label: t('auth.photo.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onChange(null),
  };

  return (
    <>
      <SpringPressable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => setIsMenuOpen(true)}
        style={styles.picker}
      >
        <View>
          <View style={[styles.circle, { width: size, height: size }]}>
            {photoUri ? (
              <Image source={{ uri: photoUri }} alt="" style={StyleSheet.absoluteFill} />
            ) : (
              <Mascot size={size * 0.86} />
            )}
          </View>
          <View style={styles.cameraBadge}>
            <Icon name="camera" color="onPrimary" />
          </View>
        </View>
        <AppText variant="smallStrong" color="primary" align="center">
          {label}
        </AppText>
      </SpringPressable>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        accessibilityLabel={t('auth.photo.title')}
        title={t('auth.photo.title')}
        actions={photoUri ? [...sourceActions, removeAction] : sourceActions}
      />
      <PhotoSource
        subject="avatar"
        source={source}
        maxCount={1}
        onSourceChange={setSource}
        onPhotos={([photo]) => photo && onChange(photo)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  circle: {
    ...corners.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  cameraBadge: {
    ...corners.full,
    position: 'absolute',
    left: '70%',
    bottom: -2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
