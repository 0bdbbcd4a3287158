import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Icon, type IconName } from '@/shared/components/icon';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';
import type { CameraFlash } from '@/shared/services/types';

const FLASH_MODES = {
  off: { icon: 'flash-off-outline', next: 'auto' },
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
} as const;

type CaptureControlsProps = {
  flash: CameraFlash;
  isDisabled: boolean;
  onFlashChange: (flash: CameraFlash) => void;
  onCapture: () => void;
  onFlip: () => void;
};

export function CaptureControls({
  flash,
  isDisabled,
  onFlashChange,
  onCapture,
  onFlip,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.controls}>
      <SettingButton
        icon={FLASH_MODES[flash].icon}
        label={t(`submit.camera.flash.${flash}`)}
        onPress={() => onFlashChange(FLASH_MODES[flash].next)}
      />
      <SpringPressable
        aria-label={t('submit.camera.shutter')}
        disabled={isDisabled}
        hasHaptic
        pressedScale={0.9}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={[styles.shutter, isDisabled && styles.disabledShutter]} />
      </SpringPressable>
      <SettingButton
        icon="camera-reverse-outline"
        label={t('submit.camera.flip')}
        onPress={onFlip}
      />
    </View>
  );
}

export function ReviewControls({ onRetake, onUse }: { onRetake: () => void; onUse: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.controls}>
      <Button
        variant="onPhoto"
        label={t('submit.camera.retake')}
        onPress={onRetake}
        style={styles.choice}
      />
      <Button label={t('submit.camera.use')} onPress={onUse} style={styles.choice} />
    </View>
  );
}

type SettingButtonProps = { icon: IconName; label: string; onPress: () => void };

function SettingButton({ icon, label, onPress }: SettingButtonProps) {
  const styles = useStyles();

  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.setting}>
      <Icon name={icon} size={26} color="onPhoto" />
      <AppText variant="caption" color="onPhoto" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    minHeight: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  shutterRing: {
    ...corners.full,
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onPhoto,
  },
  shutter: { ...corners.full, flex: 1, backgroundColor: colors.onPhoto },
  disabledShutter: { backgroundColor: colors.onPhotoMuted },
  setting: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
  choice: { flex: 1 },
}));
