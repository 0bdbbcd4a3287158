import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isCompleteCode,
  useAccount,
  useSendVerificationCode,
  useVerifyEmail,
} from '@/entities/account';
import { useCurrentChallenge } from '@/entities/challenge';
import { hasErrorCode } from '@/shared/api/api-error';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { CodeField, FormAlert, ResendButton } from '@/widgets/account-form';

type VerificationSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Called instead of `onClose` once the address is verified. It must close the sheet. */
  onVerified: () => void;
};

export function VerificationSheet({ isOpen, onClose, onVerified }: VerificationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={t('auth.verification.title')}>
      <VerificationForm onVerified={onVerified} />
    </Sheet>
  );
}

function VerificationForm({ onVerified }: Pick<VerificationSheetProps, 'onVerified'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const email = useAccount().data?.email;
  const codeRequest = useFreshCode();
  const verification = useVerifyEmail();
  const [code, setCode] = useState('');
  const isCodeRefused = hasErrorCode(verification.error, 'code_invalid');

  function verifyCode(completeCode: string) {
    verification.mutate(completeCode, { onSuccess: onVerified });
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (isCompleteCode(nextCode) && isOnline) verifyCode(nextCode);
  }

  function resendCode() {
    changeCode('');
    codeRequest.mutate('always');
  }

  return (
    <>
      <SheetHeading
        title={t('auth.verification.title')}
        body={email ? t('auth.verification.body', { email }) : t('auth.verification.bodyNoEmail')}
      />
      <CodeField
        value={code}
        onChangeText={changeCode}
        error={isCodeRefused ? t('errors.code_invalid') : undefined}
      />
      <FormAlert error={isCodeRefused ? null : (verification.error ?? codeRequest.error)} />
      <View style={styles.actions}>
        <Button
          label={t('auth.verification.confirm')}
          isLoading={verification.isPending}
          isDisabled={!isCompleteCode(code) || isCodeRefused || !isOnline}
          onPress={() => verifyCode(code)}
        />
        <ResendButton
          sentAt={codeRequest.data}
          isSending={codeRequest.isIdle || codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

/** Makes sure, on mount, that the user's mailbox holds a code that is still valid. */
function useFreshCode() {
  const clockOffsetMs = useCurrentChallenge().data?.clockOffsetMs ?? 0;
  const codeRequest = useSendVerificationCode(clockOffsetMs);
  const sendIfStale = useEffectEvent(() => codeRequest.mutate('ifStale'));
  useEffect(() => sendIfStale(), []);
  return codeRequest;
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
