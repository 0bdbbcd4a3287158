import { StyleSheet, View } from 'react-native';
import { useCurrentChallenge } from '@/entities/challenge';
import { useDraftCleanup } from '@/entities/draft';
import { StatusBarBackdrop } from '@/shared/components/status-bar-backdrop';
import { BetweenWeeks } from './between-weeks';
import { ChallengeFeed } from './challenge-feed';

export function ChallengeHomeScreen() {
  const { data } = useCurrentChallenge();
  useDraftCleanup();

  return (
    <View style={styles.screen}>
      {data?.challenge === null ? <BetweenWeeks current={data} /> : <ChallengeFeed />}
      <StatusBarBackdrop />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
