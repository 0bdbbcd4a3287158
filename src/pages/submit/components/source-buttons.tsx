import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import type { PhotoSourceName } from '@/widgets/photo-source';

const SOURCES = [
  { name: 'camera', icon: 'camera-outline' },
  { name: 'library', icon: 'images-outline' },
] as const;

type SourceButtonsProps = {
  /** Fits both buttons into the room of one photo. */
  isStacked: boolean;
  isInvalid: boolean;
  isDisabled: boolean;
  onOpen: (source: PhotoSourceName) => void;
};

export function SourceButtons({ isStacked, isInvalid, isDisabled, onOpen }: SourceButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isDisabled ? 'textSecondary' : 'primary';

  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {SOURCES.map(({ name, icon }) => (
        <SpringPressable
          key={name}
          aria-label={t(`submit.photos.${name}`)}
          disabled={isDisabled}
          onPress={() => onOpen(name)}
          style={[styles.button, isInvalid && styles.invalidButton]}
        >
          <Icon name={icon} size={isStacked ? 18 : 24} color={color} />
          <AppText
            variant="captionStrong"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
          >
            {t(`submit.photos.${name}`)}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: {
    ...corners.md,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  invalidButton: { borderColor: colors.error },
}));
