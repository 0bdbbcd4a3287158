import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isCompleteCode,
  isValidNewPassword,
  useResetPassword,
  useSendPasswordResetCode,
} from '@/entities/account';
import { hasErrorCode } from '@/shared/api/api-error';
import { Button } from '@/shared/components/button';
import { FormScreen } from '@/shared/components/form-screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import {
  CHECKLIST_CLEARANCE,
  CodeField,
  FormAlert,
  FormHeading,
  PasswordField,
  ResendButton,
} from '@/widgets/account-form';

type NewPasswordFormProps = {
  email: string;
  codeSentAt: number;
  onResent: () => void;
  onBack: () => void;
};

export function NewPasswordForm({ email, codeSentAt, onResent, onBack }: NewPasswordFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const passwordReset = useResetPassword();
  const codeRequest = useSendPasswordResetCode();
  const form = useForm({
    defaultValues: { code: '', password: '' },
    onSubmit: ({ value }) => passwordReset.mutate({ email, ...value }),
  });
  const { code, password } = useStore(form.store, (state) => state.values);
  const canSubmit = isCompleteCode(code) && isValidNewPassword(password) && isOnline;
  const isCodeRefused = hasErrorCode(passwordReset.error, 'code_invalid');

  function changeCode(nextCode: string) {
    form.setFieldValue('code', nextCode);
    if (passwordReset.isError) passwordReset.reset();
  }

  function resendCode() {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: onResent });
  }

  function submitForm() {
    if (canSubmit) void form.handleSubmit();
  }

  return (
    <FormScreen
      header={<ScreenHeader onBack={onBack} />}
      focusClearance={CHECKLIST_CLEARANCE}
      footer={
        <>
          <FormAlert error={isCodeRefused ? null : (passwordReset.error ?? codeRequest.error)} />
          <Button
            label={t('auth.passwordReset.submit')}
            isLoading={passwordReset.isPending}
            isDisabled={!canSubmit}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormHeading
        title={t('auth.passwordReset.title')}
        body={t('auth.passwordReset.body', { email })}
      />
      <View>
        <CodeField
          value={code}
          onChangeText={changeCode}
          error={isCodeRefused ? t('errors.code_invalid') : undefined}
        />
        <ResendButton sentAt={codeSentAt} isSending={codeRequest.isPending} onPress={resendCode} />
      </View>
      <PasswordField
        isNew
        label={t('auth.passwordReset.newPassword')}
        value={password}
        onChangeText={(text) => form.setFieldValue('password', text)}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
