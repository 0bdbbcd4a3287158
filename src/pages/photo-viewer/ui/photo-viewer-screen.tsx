import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSubmission } from '@/entities/submission';
import { IconButton } from '@/shared/components/icon-button';
import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import { PhotoGallery } from '../components/photo-gallery';

export function PhotoViewerScreen() {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id, photoIndex } = useLocalSearchParams<{ id: string; photoIndex?: string }>();
  const { data: submission, isFetching } = useSubmission(id);

  // Only a link gets here without cached data. The detail screen shows why the request failed.
  if (!submission && !isFetching) return <Redirect href={`/submissions/${id}`} />;
  return (
    <View onAccessibilityEscape={goBack} style={styles.screen}>
      <StatusBar style="light" />
      <IconButton
        icon="close"
        variant="onPhoto"
        label={t('components.close')}
        onPress={goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      {submission ? (
        <PhotoGallery submission={submission} initialIndex={Number(photoIndex) || 0} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.onPhoto} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoBackground },
  closeButton: { position: 'absolute', left: spacing.screen, zIndex: 1 },
}));
