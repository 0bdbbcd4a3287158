import { revalidateLogic, useForm } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { emailSchema, useSendPasswordResetCode } from '@/entities/account';
import { Button } from '@/shared/components/button';
import { FormScreen } from '@/shared/components/form-screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { goBack } from '@/shared/lib/navigation';
import { EmailField, FormAlert, FormHeading } from '@/widgets/account-form';

function openNewPassword(email: string) {
  router.navigate({ pathname: '/new-password', params: { email } });
}

export function PasswordResetScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const isOnline = useIsOnline();
  const codeRequest = useSendPasswordResetCode();
  const form = useForm({
    defaultValues: { email: params.email ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ email: emailSchema }) },
    onSubmit: ({ value }) => {
      const email = emailSchema.parse(value.email);
      codeRequest.mutate(email, { onSuccess: () => openNewPassword(email) });
    },
  });

  function submitForm() {
    if (isOnline) void form.handleSubmit();
  }

  return (
    <FormScreen
      header={<ScreenHeader onBack={goBack} />}
      footer={
        <>
          <FormAlert error={codeRequest.error} />
          <Button
            label={t('auth.passwordReset.sendCode')}
            isLoading={codeRequest.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormHeading
        title={t('auth.passwordReset.requestTitle')}
        body={t('auth.passwordReset.requestBody')}
      />
      <form.Field name="email">
        {(field) => (
          <EmailField
            value={field.state.value}
            isInvalid={!field.state.meta.isValid}
            onChangeText={field.handleChange}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
