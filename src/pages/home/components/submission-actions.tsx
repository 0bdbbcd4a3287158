import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasDraft } from '@/entities/draft';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Icon } from '@/shared/components/icon';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { openSubmission } from '@/shared/lib/navigation';
import { HiddenNotice } from '@/widgets/hidden-notice';
import { Countdown } from './countdown';

type SubmissionActionsProps = {
  closesAt: string;
  submission: Schemas['CurrentChallenge']['viewer']['submission'];
};

/** The countdown, and what the viewer can do about their own submission. */
export function SubmissionActions({ closesAt, submission }: SubmissionActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDraft = useHasDraft();

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Countdown closesAt={closesAt} hasSubmitted={submission !== null} />
        {!submission && (
          <Button
            label={t('home.submit')}
            icon="camera"
            isDisabled={!isOnline}
            onPress={() => router.navigate('/submit')}
            style={styles.button}
          />
        )}
        {submission && !submission.isHidden && (
          <Button
            label={t('home.viewEntry')}
            icon="pizza"
            onPress={() => openSubmission(submission.id)}
            style={styles.button}
          />
        )}
      </View>
      {submission?.isHidden && <HiddenNotice />}
      {!submission && hasDraft && (
        <View style={styles.draftHint}>
          <Icon name="create-outline" size={16} color="primary" />
          <AppText variant="small" color="textSecondary" style={styles.draftText}>
            {t('home.draftWaiting')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The button takes nearly all spare width beside the countdown, and a full row when it wraps.
  button: { flexGrow: 20, flexShrink: 1 },
  draftHint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draftText: { flexShrink: 1 },
});
