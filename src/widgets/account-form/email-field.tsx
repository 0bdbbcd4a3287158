import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/shared/components/text-field';

type EmailFieldProps = Omit<TextFieldProps, 'label'> & { isInvalid: boolean };

export function EmailField({ isInvalid, error, ...fieldProps }: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email.label')}
      error={isInvalid ? t('auth.email.invalid') : error}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field that is marked as the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
