import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPasswordTooLong } from '@/entities/account';
import { IconButton } from '@/shared/components/icon-button';
import { TextField, type TextFieldProps } from '@/shared/components/text-field';
import { spacing } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { PasswordChecklist } from './password-checklist';

/** The `focusClearance` that keeps the checklist above the keyboard. */
export const CHECKLIST_CLEARANCE = 170;

const IOS_PASSWORD_RULES = `minlength: ${INPUT_LIMITS.passwordMinLength}; required: upper; required: lower; required: digit;`;

type PasswordFieldProps = Omit<TextFieldProps, 'error'> & {
  value: string;
  /** A new password gets the checklist and the system's password suggestion. */
  isNew: boolean;
};

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthError = isPasswordTooLong(fieldProps.value)
    ? t('auth.password.tooLong', { maxLength: INPUT_LIMITS.passwordLength })
    : undefined;

  return (
    <View style={styles.field}>
      <TextField
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        passwordRules={IOS_PASSWORD_RULES}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        error={lengthError}
        trailing={
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? t('auth.password.hide') : t('auth.password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
        {...fieldProps}
      />
      {isNew && <PasswordChecklist password={fieldProps.value} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.lg } });
