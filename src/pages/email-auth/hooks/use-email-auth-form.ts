import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { z } from 'zod/v3';
import {
  emailSchema,
  isPasswordTooLong,
  isValidNewPassword,
  useEmailAuth,
} from '@/entities/account';
import { hasErrorCode } from '@/shared/api/api-error';
import type { Schemas } from '@/shared/api/schemas';
import { useIsOnline } from '@/shared/connectivity/use-is-online';

export type AuthMode = Schemas['EmailAuthRequest']['authMode'];

const credentialsSchema = z.object({ email: emailSchema, password: z.string() });

/** Calls `onEmailRefused` when a submit fails because the address is malformed or taken. */
export function useEmailAuthForm(onEmailRefused: () => void) {
  const isOnline = useIsOnline();
  const authentication = useEmailAuth();
  const [authMode, setAuthMode] = useState<AuthMode>('signUp');
  const form = useForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: credentialsSchema },
    listeners: { onChange: clearError },
    onSubmitInvalid: onEmailRefused,
    onSubmit: ({ value }) =>
      authentication.mutate(
        { authMode, ...credentialsSchema.parse(value) },
        { onError: (error) => hasErrorCode(error, 'email_taken') && onEmailRefused() },
      ),
  });
  const password = useStore(form.store, (state) => state.values.password);
  const isPasswordAccepted =
    authMode === 'signUp'
      ? isValidNewPassword(password)
      : password !== '' && !isPasswordTooLong(password);
  const canSubmit = isPasswordAccepted && isOnline;

  function clearError() {
    if (authentication.isError) authentication.reset();
  }

  function changeMode(nextMode: AuthMode) {
    setAuthMode(nextMode);
    clearError();
  }

  function submitForm() {
    if (canSubmit) void form.handleSubmit();
  }

  return { form, authMode, authentication, canSubmit, changeMode, submitForm };
}
