import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import { MascotMessage } from '@/shared/components/mascot-message';
import { spacing } from '@/shared/design/tokens';
import { HiddenNotice } from '@/widgets/hidden-notice';

export function UnavailableMessage({ submissionId }: { submissionId: string }) {
  const { t } = useTranslation();
  const ownSubmission = useCurrentChallenge().data?.viewer.submission;

  if (ownSubmission?.id === submissionId && ownSubmission.isHidden) {
    return (
      <View style={styles.notice}>
        <HiddenNotice />
      </View>
    );
  }
  return (
    <MascotMessage
      mood="worried"
      title={t('submission.unavailable.title')}
      body={t('submission.unavailable.body')}
      action={{ label: t('submission.unavailable.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
});
