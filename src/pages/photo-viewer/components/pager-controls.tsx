import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

type PagerControlsProps = {
  activeIndex: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
};

/** Pages without a swipe, for screen readers, switch control and zoomed photos. */
export function PagerControls({ activeIndex, photoCount, onIndexChange }: PagerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const counter = t('submission.viewer.counter', { position: activeIndex + 1, photoCount });
  useAnnouncement(counter);

  return (
    <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
      <IconButton
        icon="chevron-back"
        variant="onPhoto"
        label={t('home.carousel.previousPhoto')}
        isDisabled={activeIndex === 0}
        onPress={() => onIndexChange(activeIndex - 1)}
        style={styles.button}
      />
      <AppText variant="smallStrong" color="onPhoto" style={styles.counter}>
        {counter}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="onPhoto"
        label={t('home.carousel.nextPhoto')}
        isDisabled={activeIndex === photoCount - 1}
        onPress={() => onIndexChange(activeIndex + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pager: {
    ...corners.full,
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.photoOverlay,
  },
  button: { backgroundColor: colors.transparent },
  counter: { fontVariant: ['tabular-nums'] },
}));
