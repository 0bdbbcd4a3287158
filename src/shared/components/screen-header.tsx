import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

/** The header does not scroll, so larger text would take the content's space. */
export const MAX_HEADER_FONT_SCALE = 1.4;

type ScreenHeaderProps = {
  title?: string;
  /** A status line below the title. */
  subtitle?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, onClose, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('components.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('components.close')} onPress={onClose} />}
      </View>
      <View style={styles.title}>
        {!!title && (
          <AppText
            isHeader
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flex: 1 },
});
