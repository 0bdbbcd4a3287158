import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { Schemas } from '@/shared/api/schemas';
import { BadgeArt } from '@/shared/art/badge-art';
import { AppText } from '@/shared/components/app-text';
import { Pill } from '@/shared/components/pill';
import { spacing } from '@/shared/design/tokens';
import { useServices } from '@/shared/services/services-context';

const BOUNCE_SPRING = { damping: 9, stiffness: 110, mass: 1 };

export function BadgeAward({ badge: { code, points } }: { badge: Schemas['NewBadge'] }) {
  const { t } = useTranslation();
  const { ConfettiView } = useServices();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : 0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    scale.set(withSpring(1, BOUNCE_SPRING));
  }, [scale]);

  return (
    <View style={styles.award}>
      <View style={styles.art}>
        {!isMotionReduced && <ConfettiView style={StyleSheet.absoluteFill} />}
        <Animated.View style={scaleStyle}>
          <BadgeArt code={code} size={148} />
        </Animated.View>
      </View>
      <AppText variant="overline" color="primary" align="center">
        {t('badges.celebration.overline')}
      </AppText>
      <AppText isHeader variant="display" align="center">
        {t(`badges.${code}.name`)}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`badges.${code}.praise`)}
      </AppText>
      {points > 0 && (
        <Pill
          label={t('badges.celebration.points', { count: points })}
          icon="star"
          iconColor="gold"
          fill="surface"
          style={styles.points}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  award: { alignItems: 'center', gap: spacing.xs },
  art: { alignSelf: 'stretch', height: 170, alignItems: 'center', justifyContent: 'center' },
  points: { marginTop: spacing.sm },
});
