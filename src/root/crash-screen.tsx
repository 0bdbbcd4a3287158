import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MascotMessage } from '@/shared/components/mascot-message';
import { createThemedStyles } from '@/shared/design/theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MascotMessage
        mood="worried"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
