import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { isOnPodium } from '@/entities/leaderboard';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { sizes, spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import { AuthorLink } from './author-link';
import { MedalFrame } from './medal-frame';
import { SubmissionLink } from './submission-link';

const RANKS_LEFT_TO_RIGHT = [2, 1, 3];
const MAX_FONT_SCALE = 1.2;
const CAPTION_HEIGHT = sizes.touchTarget + spacing.xs;
// The compact podium is narrower, so its columns are equal to leave each handle room.
const LAYOUTS = {
  regular: {
    winner: { columnWeight: 4, frameWidth: '96%' },
    other: { columnWeight: 3, frameWidth: '96%' },
  },
  compact: {
    winner: { columnWeight: 1, frameWidth: '92%' },
    other: { columnWeight: 1, frameWidth: '74%' },
  },
} as const;

type PodiumProps = {
  /** Rows below the podium are ignored. */
  rows: Schemas['LeaderboardRow'][];
  /** Ranks up to this one are occupied, also when a block removed their row. */
  lastRank: number;
  isCompact?: boolean;
};

/** Renders nothing when no row is in the top three. */
export function Podium({ rows, lastRank, isCompact = false }: PodiumProps) {
  const { t } = useTranslation();
  if (!rows.some(isOnPodium)) return null;
  return (
    <View style={styles.podium}>
      {RANKS_LEFT_TO_RIGHT.map((rank) => {
        const row = rows.find((candidate) => candidate.rank === rank);
        const layout = LAYOUTS[isCompact ? 'compact' : 'regular'][rank === 1 ? 'winner' : 'other'];
        const frameStyle = [styles.frame, { width: layout.frameWidth }];
        return (
          <Animated.View
            key={row?.submissionId ?? rank}
            layout={LinearTransition}
            style={{ flex: layout.columnWeight }}
          >
            {row ? (
              <>
                <SubmissionLink row={row} style={frameStyle}>
                  <MedalFrame rank={rank} row={row} />
                </SubmissionLink>
                <Caption row={row} />
              </>
            ) : (
              <>
                <View style={frameStyle}>
                  <MedalFrame rank={rank} />
                </View>
                <View style={styles.caption}>
                  {rank <= lastRank && <Note text={t('leaderboard.notShown')} />}
                </View>
              </>
            )}
          </Animated.View>
        );
      })}
    </View>
  );
}

function Caption({ row }: { row: Schemas['LeaderboardRow'] }) {
  const { t } = useTranslation();
  const isViewer = useViewerId() === row.author.id;
  const handleColor = isViewer ? 'primary' : 'textPrimary';
  return (
    <AuthorLink author={row.author} style={styles.caption}>
      <AppText
        variant="smallStrong"
        color={row.author.handle ? handleColor : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.handle}
      >
        {formatHandle(t, row.author)}
      </AppText>
      <Note text={t('common.votes', { count: row.voteCount })} />
    </AuthorLink>
  );
}

function Note({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  frame: { alignSelf: 'center' },
  caption: { height: CAPTION_HEIGHT, justifyContent: 'center', gap: 1 },
  handle: { fontSize: 13 },
});
