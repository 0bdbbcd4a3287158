import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSubmission } from '@/entities/submission';
import { hasErrorCode } from '@/shared/api/api-error';
import { QueryFallback } from '@/shared/components/query-fallback';
import { goBack } from '@/shared/lib/navigation';
import { useViewerId } from '@/shared/session/session-store';
import { DetailContent } from '../components/detail-content';
import { DetailSkeleton } from '../components/detail-skeleton';
import { FallbackLayout } from '../components/fallback-layout';
import { UnavailableMessage } from '../components/unavailable-message';

export function SubmissionDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewerId = useViewerId();
  const query = useSubmission(id);
  // Set after a deletion or a block. It renders first, which lifts the guard on an unsent comment.
  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);

  // A malformed id in a link gets `validation_failed`.
  if (hasErrorCode(query.error, 'not_found', 'validation_failed')) {
    return (
      <FallbackLayout>
        {viewerId && <UnavailableMessage submissionId={id} viewerId={viewerId} />}
      </FallbackLayout>
    );
  }
  if (!query.data) {
    return (
      <FallbackLayout>
        <QueryFallback query={query} skeleton={<DetailSkeleton submissionId={id} />} />
      </FallbackLayout>
    );
  }
  return (
    <DetailContent
      key={id}
      submission={query.data}
      submissionQuery={query}
      isLeaving={isLeaving}
      onLeave={() => setIsLeaving(true)}
    />
  );
}
