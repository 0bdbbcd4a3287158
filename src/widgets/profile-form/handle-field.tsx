import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { normalizeHandle, type HandleStatus } from '@/entities/account';
import { Icon } from '@/shared/components/icon';
import { TextField, type TextFieldProps } from '@/shared/components/text-field';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { useActiveTheme } from '@/shared/design/theme';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';

const LIMITS = { minLength: INPUT_LIMITS.handleMinLength, maxLength: INPUT_LIMITS.handleLength };

const MESSAGE_KEYS = {
  empty: 'hint',
  unchanged: 'hint',
  checking: 'hint',
  available: 'available',
  unknown: 'unknown',
  taken: 'taken',
  invalid: 'invalid',
} as const satisfies Record<HandleStatus, string>;

type HandleFieldProps = Omit<TextFieldProps, 'label'> & {
  value: string;
  status: HandleStatus;
  onChangeText: (text: string) => void;
};

export function HandleField({ status, onChangeText, ...fieldProps }: HandleFieldProps) {
  const { t } = useTranslation();
  const handle = normalizeHandle(fieldProps.value);
  const message = t(`auth.handle.${MESSAGE_KEYS[status]}`, { handle, ...LIMITS });
  useAnnouncement(status === 'available' ? message : undefined);

  return (
    <TextField
      label={t('auth.handle.label')}
      counter={{ length: countCodePoints(handle), maxLength: LIMITS.maxLength }}
      prefix="@"
      trailing={<StatusIcon status={status} />}
      hint={message}
      error={isRefused(status) ? message : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      // The prefix already shows an "@".
      onChangeText={(text) => onChangeText(text.replace(/^\s*@/, ''))}
      {...fieldProps}
    />
  );
}

function StatusIcon({ status }: { status: HandleStatus }) {
  const { colors } = useActiveTheme();
  if (status === 'checking') return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
  if (status === 'available') return <Icon name="checkmark-circle" color="success" />;
  return isRefused(status) && <Icon name="close-circle" color="error" />;
}

function isRefused(status: HandleStatus): boolean {
  return status === 'taken' || status === 'invalid';
}
