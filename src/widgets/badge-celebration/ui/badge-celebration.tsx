import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { useHasOpenSheet } from '@/shared/components/sheet-provider';
import { openSubmission } from '@/shared/lib/navigation';
import { useBadgeQueue } from '../hooks/use-badge-queue';
import { BadgeAward } from './badge-award';

const UNINTERRUPTIBLE_PATH = /\/(submit|edit|photos|delete-account)$/;

/** Shows a sheet for each new badge, as soon as that interrupts nothing. */
export function BadgeCelebration() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const hasOpenSheet = useHasOpenSheet();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isPaused = hasOpenSheet || isTyping || UNINTERRUPTIBLE_PATH.test(pathname);
  const { activeBadge, dismissBadge } = useBadgeQueue(isPaused);
  if (!activeBadge) return null;

  const { id, code, submissionId } = activeBadge;
  const label = t('badges.celebration.label', { name: t(`badges.${code}.name`) });

  function showSubmission(targetId: string) {
    dismissBadge();
    openSubmission(targetId);
  }

  return (
    <Sheet key={id} isOpen onClose={dismissBadge} accessibilityLabel={label}>
      <BadgeAward badge={activeBadge} />
      {submissionId && pathname !== `/submissions/${submissionId}` ? (
        <Button
          label={t('badges.celebration.seeSubmission')}
          onPress={() => showSubmission(submissionId)}
        />
      ) : (
        <Button label={t('common.continue')} onPress={dismissBadge} />
      )}
    </Sheet>
  );
}
