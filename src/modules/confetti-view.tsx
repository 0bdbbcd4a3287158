import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';

import type { ConfettiViewProps } from '@/shared/services/types';
import confettiAnimation from '@assets/animations/confetti.json';

export function ConfettiView({ style }: ConfettiViewProps) {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <LottieView source={confettiAnimation} autoPlay loop={false} style={styles.animation} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  animation: { flex: 1 },
});
