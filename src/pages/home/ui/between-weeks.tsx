import { ScrollView } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';
import { MascotMessage } from '@/shared/components/mascot-message';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { ChallengeHeader } from '../components/challenge-header';
import { useOpeningText } from '../hooks/use-opening-text';
import { WeekResults } from './week-results';

export function BetweenWeeks({ current }: { current: Schemas['CurrentChallenge'] }) {
  const query = useCurrentChallenge();
  const refreshControl = useRefreshControl(query);
  const tabBarInset = useTabBarInset();
  const openingText = useOpeningText(current.nextChallenge?.opensAt);

  if (current.lastResults) return <WeekResults current={current} results={current.lastResults} />;
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}
    >
      <ChallengeHeader totalPoints={current.viewer.totalPoints} savedAt={query.dataUpdatedAt} />
      <MascotMessage mood="sleeping" {...openingText} />
    </ScrollView>
  );
}
