import { useForm, useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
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
import { goBack } from '@/shared/lib/navigation';
import {
  CHECKLIST_CLEARANCE,
  CodeField,
  FormAlert,
  FormHeading,
  PasswordField,
  ResendButton,
} from '@/widgets/account-form';

/** Opens once a code has been mailed to the address in the route's `email` parameter. */
export function NewPasswordScreen() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const [codeSentAt, setCodeSentAt] = useState(Date.now);
  const codeRef = useRef<TextInput>(null);
  const isOnline = useIsOnline();
  const passwordReset = useResetPassword();
  const codeRequest = useSendPasswordResetCode();
  const form = useForm({
    defaultValues: { code: '', password: '' },
    onSubmit: ({ value }) =>
      passwordReset.mutate({ email, ...value }, { onError: focusRefusedCode }),
  });
  const { code, password } = useStore(form.store, (state) => state.values);
  const isCodeRefused = hasErrorCode(passwordReset.error, 'code_invalid');
  // Sending a refused code again would use up another of its five attempts.
  const canSubmit =
    isCompleteCode(code) && !isCodeRefused && isValidNewPassword(password) && isOnline;

  /** Focus scrolls the field and its error into view: the keyboard may have pushed them off screen. */
  function focusRefusedCode(error: Error) {
    if (hasErrorCode(error, 'code_invalid')) codeRef.current?.focus();
  }

  function changeCode(nextCode: string) {
    form.setFieldValue('code', nextCode);
    if (passwordReset.isError) passwordReset.reset();
  }

  function resendCode() {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: () => setCodeSentAt(Date.now()) });
  }

  function submitForm() {
    if (canSubmit) void form.handleSubmit();
  }

  return (
    <FormScreen
      header={<ScreenHeader onBack={goBack} />}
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
          ref={codeRef}
          autoFocus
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
