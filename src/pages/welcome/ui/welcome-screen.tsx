import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeletionCleanup, useProviderSignIn, useSessionRevocation } from '@/entities/account';
import { eraseDraft } from '@/entities/draft';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { StatusBarBackdrop } from '@/shared/components/status-bar-backdrop';
import { showToast } from '@/shared/components/toast';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { useServices } from '@/shared/services/services-context';
import { FormAlert } from '@/widgets/account-form';
import { Collage } from '../components/collage';
import { ProviderButton } from '../components/provider-button';
import { TermsNotice } from '../components/terms-notice';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const isOnline = useIsOnline();
  const signIn = useProviderSignIn();
  useSessionRevocation();
  useDeletionCleanup(async (userId) => {
    await eraseDraft(services, userId);
    showToast(t('settings.deleteAccount.deleted'));
  });

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <Collage />
        <View style={styles.introduction}>
          <AppText isHeader variant="hero" color="primary" align="center">
            {t('common.appName')}
          </AppText>
          <AppText variant="lead" color="textSecondary" align="center">
            {t('auth.welcome.tagline')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <FormAlert error={signIn.error} />
          {services.identity.availableProviders.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={signIn.isPending && signIn.variables === provider}
              isDisabled={signIn.isPending || !isOnline}
              onPress={() => signIn.mutate(provider)}
            />
          ))}
          <Button
            label={t('auth.welcome.email')}
            icon="mail"
            isDisabled={signIn.isPending}
            onPress={() => router.navigate('/email')}
          />
        </View>
        <TermsNotice />
      </ScrollView>
      <StatusBarBackdrop />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  // Takes a small share of the spare height; the collage takes the rest.
  introduction: { flexGrow: 0.25, justifyContent: 'center', paddingHorizontal: spacing.screen },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
