import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/shared/components/icon-button';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';

/** The frame of every state without a submission. The back button is where the loaded screen has it. */
export function FallbackLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <IconButton
        icon="chevron-back"
        label={t('components.back')}
        onPress={goBack}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  backButton: { position: 'absolute', left: spacing.screen, zIndex: 1 },
});
