import { View } from 'react-native';
import { getMedalColor } from '@/entities/leaderboard';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { corners } from '@/shared/design/tokens';
import { RowPhoto } from './row-photo';

const MEDAL_SIZE = 30;
const MEDAL_OVERHANG = 10;

type MedalFrameProps = { rank: number; row?: Schemas['LeaderboardRow'] };

/** A round photo in the ring of its medal, or without `row` a dashed ring. Fills its width. */
export function MedalFrame({ rank, row }: MedalFrameProps) {
  const styles = useStyles();
  const { colors } = useActiveTheme();
  const medalColor = colors[getMedalColor(rank) ?? 'border'];

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.ring, row ? { borderColor: medalColor } : styles.emptyRing]}>
        {row && <RowPhoto photo={row.photo} style={styles.photo} />}
      </View>
      <View style={[styles.medal, { backgroundColor: row ? medalColor : colors.border }]}>
        <AppText
          variant="title"
          color={row ? 'onMedal' : 'textSecondary'}
          allowFontScaling={false}
          style={styles.rank}
        >
          {rank}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center' },
  ring: { ...corners.full, width: '100%', aspectRatio: 1, padding: 3, borderWidth: 3 },
  emptyRing: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
  photo: { ...corners.full, flex: 1 },
  medal: {
    ...corners.full,
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    marginTop: MEDAL_OVERHANG - MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
  },
  rank: { fontSize: 16, lineHeight: 22 },
}));
