import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/shared/components/text-button';
import { useIsOnline } from '@/shared/connectivity/use-is-online';

/** Each code invalidates the previous one, which may still be in transit, and an hour allows five. */
const COOLDOWN_SECONDS = 60;

type ResendButtonProps = {
  /** When the last code was sent, in epoch milliseconds. Undefined after a failed send. */
  sentAt: number | undefined;
  isSending: boolean;
  onPress: () => void;
};

export function ResendButton({ sentAt = 0, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const remainingSeconds = useRemainingCooldown(sentAt);
  const idleLabel =
    remainingSeconds > 0
      ? t('auth.code.resendIn', { seconds: remainingSeconds })
      : t('auth.code.resend');

  return (
    <TextButton
      label={isSending ? t('auth.code.sending') : idleLabel}
      isDisabled={isSending || remainingSeconds > 0 || !isOnline}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** Reads the clock at each tick, because timers stop while the user is in the mail app. */
function useRemainingCooldown(sentAt: number): number {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.floor(Math.max(0, now - sentAt) / 1000);
  const isCoolingDown = elapsedSeconds < COOLDOWN_SECONDS;

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  return isCoolingDown ? COOLDOWN_SECONDS - elapsedSeconds : 0;
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
