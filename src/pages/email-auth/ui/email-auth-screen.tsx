import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { hasErrorCode } from '@/shared/api/api-error';
import { Button } from '@/shared/components/button';
import { FormScreen } from '@/shared/components/form-screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { TextButton } from '@/shared/components/text-button';
import { spacing } from '@/shared/design/tokens';
import { goBack } from '@/shared/lib/navigation';
import {
  CHECKLIST_CLEARANCE,
  EmailField,
  FormAlert,
  FormHeading,
  PasswordField,
} from '@/widgets/account-form';
import { useEmailAuthForm, type AuthMode } from '../hooks/use-email-auth-form';

const AUTH_MODES: AuthMode[] = ['signIn', 'signUp'];

export function EmailAuthScreen() {
  const { t } = useTranslation();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  // Focus scrolls the field and its error into view: the keyboard may have pushed them off screen.
  const { form, authMode, authentication, canSubmit, changeMode, submitForm } = useEmailAuthForm(
    () => emailRef.current?.focus(),
  );
  const isEmailTaken = hasErrorCode(authentication.error, 'email_taken');
  const isSignUp = authMode === 'signUp';

  function openPasswordReset() {
    router.navigate({ pathname: '/password-reset', params: { email: form.state.values.email } });
  }

  return (
    <FormScreen
      header={<ScreenHeader onBack={goBack} />}
      focusClearance={isSignUp ? CHECKLIST_CLEARANCE : undefined}
      footer={
        <>
          <FormAlert error={isEmailTaken ? null : authentication.error} />
          <Button
            label={t(`auth.${authMode}.action`)}
            isLoading={authentication.isPending}
            isDisabled={!canSubmit}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormHeading title={t(`auth.${authMode}.title`)} body={t(`auth.${authMode}.body`)} />
      <SegmentedControl
        label={t('auth.modeLabel')}
        options={AUTH_MODES.map((value) => ({ value, label: t(`auth.${value}.action`) }))}
        value={authMode}
        onChange={changeMode}
      />
      <form.Field name="email">
        {(field) => (
          <EmailField
            ref={emailRef}
            error={isEmailTaken ? t('errors.email_taken') : undefined}
            value={field.state.value}
            isInvalid={!field.state.meta.isValid}
            onChangeText={field.handleChange}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            ref={passwordRef}
            label={t('auth.password.label')}
            isNew={isSignUp}
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      {!isSignUp && (
        <TextButton
          label={t('auth.signIn.forgotPassword')}
          onPress={openPasswordReset}
          style={styles.forgotPassword}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
