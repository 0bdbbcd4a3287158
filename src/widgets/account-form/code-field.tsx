import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { normalizeCode } from '@/entities/account';
import { TextField, type TextFieldProps } from '@/shared/components/text-field';
import { fontFamilies } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';

const PLACEHOLDER = '·'.repeat(INPUT_LIMITS.codeLength);

type CodeFieldProps = Omit<TextFieldProps, 'label'> & { onChangeText: (code: string) => void };

/** Has no `maxLength`, which would cut a pasted "123 456" before its space is removed. */
export function CodeField({ onChangeText, ...fieldProps }: CodeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.code.label', { length: INPUT_LIMITS.codeLength })}
      placeholder={PLACEHOLDER}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={(text) => onChangeText(normalizeCode(text))}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.semibold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
