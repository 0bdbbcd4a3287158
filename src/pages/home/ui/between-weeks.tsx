import { ScrollView } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';
import { useTabBarInset } from '@/shared/components/pill-tab-bar';
import { useRefreshControl } from '@/shared/components/use-refresh-control';
import { HomeHeader } from '../components/home-header';
import { NextOpeningCard } from '../components/next-opening-card';
import { WeekResults } from './week-results';

export function BetweenWeeks({ current }: { current: Schemas['CurrentChallenge'] }) {
  const query = useCurrentChallenge();
  const refreshControl = useRefreshControl(query);
  const tabBarInset = useTabBarInset();

  if (current.lastResults) return <WeekResults current={current} results={current.lastResults} />;
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
    >
      <HomeHeader totalPoints={current.viewer.totalPoints} savedAt={query.dataUpdatedAt} />
      <NextOpeningCard challenge={current.nextChallenge} />
    </ScrollView>
  );
}
