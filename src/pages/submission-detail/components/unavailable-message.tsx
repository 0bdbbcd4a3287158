import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import { useSubmissionHistory } from '@/entities/user';
import { flattenPages } from '@/shared/api/pagination';
import { Mascot } from '@/shared/art/mascot';
import { MascotMessage } from '@/shared/components/mascot-message';
import { spacing } from '@/shared/design/tokens';
import { HiddenNotice } from '@/widgets/hidden-notice';

type UnavailableMessageProps = { submissionId: string; viewerId: string };

export function UnavailableMessage({ submissionId, viewerId }: UnavailableMessageProps) {
  const { t } = useTranslation();
  const isOwnAndHidden = useIsOwnAndHidden(submissionId, viewerId);

  if (isOwnAndHidden) {
    return (
      <View style={styles.notice}>
        <Mascot mood="worried" size={170} />
        <HiddenNotice style={styles.card} />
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

/** A hidden submission responds with 404 to its author too, so only their own lists reveal it. */
function useIsOwnAndHidden(submissionId: string, viewerId: string): boolean {
  const currentSubmission = useCurrentChallenge().data?.viewer.submission;
  const history = flattenPages(useSubmissionHistory(viewerId).data);
  return (
    (currentSubmission?.id === submissionId && currentSubmission.isHidden) ||
    history.some((item) => item.submissionId === submissionId && item.isHidden)
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
  },
  card: { alignSelf: 'stretch' },
});
