import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { spacing } from '@/shared/design/tokens';

export function TermsNotice() {
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.notice}>
      <Trans
        i18nKey="auth.terms"
        components={{
          rules: <InlineLink href="/legal/rules" />,
          privacy: <InlineLink href="/legal/privacy" />,
        }}
      />
    </AppText>
  );
}

function InlineLink({ href, children }: { href: Href; children?: ReactNode }) {
  return (
    <AppText
      role="link"
      variant="caption"
      color="textSecondary"
      onPress={() => router.navigate(href)}
      style={styles.link}
    >
      {children}
    </AppText>
  );
}

const LINE_HEIGHT = 18;

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, lineHeight: LINE_HEIGHT },
  link: { textDecorationLine: 'underline', lineHeight: LINE_HEIGHT },
});
