import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLegal } from '@/entities/legal';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { TextButton } from '@/shared/components/text-button';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

function openContactPage() {
  router.navigate('/legal');
}

/** Tells the author of a hidden submission what that means, and where to appeal. */
export function HiddenNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contactEmail = useLegal().data?.contactEmail;

  // `openURL` rejects on a phone without a mail app.
  const composeEmail = () => void openURL(`mailto:${contactEmail}`).catch(openContactPage);

  return (
    <View style={[styles.card, style]}>
      <Icon name="eye-off-outline" size={22} color="primary" />
      <View style={styles.texts}>
        <AppText isHeader variant="bodyStrong">
          {t('safety.hidden.title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('safety.hidden.body')}
        </AppText>
        <TextButton
          role="link"
          label={contactEmail ?? t('settings.legal.title')}
          onPress={contactEmail ? composeEmail : openContactPage}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...corners.lg,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 2 },
}));
