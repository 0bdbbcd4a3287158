import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkPasswordRules, isValidNewPassword, PASSWORD_RULES } from '@/entities/account';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { spacing } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';

export function PasswordChecklist({ password }: { password: string }) {
  const { t } = useTranslation();
  const results = checkPasswordRules(password);
  useAnnouncement(isValidNewPassword(password) ? t('auth.password.allRulesMet') : undefined);

  return (
    <View role="list" style={styles.list}>
      {PASSWORD_RULES.map((rule) => (
        <RuleRow
          key={rule}
          text={t(`auth.password.rules.${rule}`, { minLength: INPUT_LIMITS.passwordMinLength })}
          isMet={results[rule]}
        />
      ))}
    </View>
  );
}

function RuleRow({ text, isMet }: { text: string; isMet: boolean }) {
  const { t } = useTranslation();
  const color = isMet ? 'success' : 'textSecondary';
  const label = t(isMet ? 'auth.password.ruleMet' : 'auth.password.ruleUnmet', { rule: text });

  return (
    <View accessible role="listitem" aria-label={label} style={styles.row}>
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
      <AppText color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
