import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmissionAuthor } from '@/entities/submission';
import type { Schemas } from '@/shared/api/schemas';
import { Button } from '@/shared/components/button';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { spacing } from '@/shared/design/tokens';
import { PhotoCarousel } from '@/widgets/photo-carousel';
import { SubmissionSheets, VoteButton, type SubmissionSheet } from '@/widgets/submission-sheets';
import { PANEL_OVERLAP, usePhotoHeight } from '../hooks/use-photo-height';
import { FinalRank } from './final-rank';
import { Panel } from './panel';
import { VoteCount } from './vote-count';

type SubmissionSummaryProps = { submission: Schemas['Submission']; savedAt: number };

export function SubmissionSummary({ submission, savedAt }: SubmissionSummaryProps) {
  const { t } = useTranslation();
  const photoHeight = usePhotoHeight();
  const [sheet, setSheet] = useState<SubmissionSheet | null>(null);

  return (
    <View>
      <PhotoCarousel
        submission={submission}
        height={photoHeight}
        dotsOffset={PANEL_OVERLAP + spacing.md}
        onPress={(photoIndex) =>
          router.navigate(`/submissions/${submission.id}/photos?photoIndex=${photoIndex}`)
        }
      />
      <Panel>
        <OfflineBanner savedAt={savedAt} />
        <View style={styles.authorRow}>
          <SubmissionAuthor submission={submission} />
          <VoteCount submission={submission} />
        </View>
        {submission.finalRank !== null && (
          <FinalRank rank={submission.finalRank} weekNumber={submission.weekNumber} />
        )}
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={t('submission.details.show')}
            onPress={() => setSheet('details')}
            style={styles.action}
          />
          <VoteButton
            submission={submission}
            onPress={() => setSheet('vote')}
            style={styles.action}
          />
        </View>
      </Panel>
      <SubmissionSheets submission={submission} sheet={sheet} onSheetChange={setSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  authorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  // The buttons stack when their labels do not fit side by side.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
