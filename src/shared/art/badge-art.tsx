import { Circle, Path } from 'react-native-svg';

import { useActiveTheme } from '@/shared/design/theme';
import type { Theme } from '@/shared/design/tokens';

import { ArtCanvas } from './art-canvas';
import { badgeSymbols, type BadgeCode, type BadgePalette } from './badge-symbols';

const symbolColors = { cream: '#FFF6E6', cheese: '#FFCF5C', sauce: '#D63C22' };

const earnedColors: Record<BadgeCode, Pick<BadgePalette, 'rim' | 'face'>> = {
  firstSlice: { rim: '#F6B08E', face: '#D9512A' },
  pizzaEnthusiast: { rim: '#A9D6B4', face: '#33834F' },
  weeklyWinner: { rim: '#FBDF96', face: '#E5A020' },
  podium: { rim: '#CBC0E6', face: '#6F58A8' },
  crowdFavorite: { rim: '#F7B3BD', face: '#D43F5C' },
  streak4: { rim: '#F9C78F', face: '#E2731B' },
  commentCrust: { rim: '#A5D6D3', face: '#27857F' },
  tasteTester: { rim: '#AFCBEE', face: '#3A70B8' },
  ovenExplorer: { rim: '#D9BBA3', face: '#8A5433' },
};

const lockedPalettes: Record<Theme['scheme'], BadgePalette> = {
  light: { rim: '#EAE7E4', face: '#C2BEBA', cream: '#FCFBFA', cheese: '#E8E5E2', sauce: '#B5B0AC' },
  dark: { rim: '#4D4845', face: '#35312E', cream: '#77716D', cheese: '#645F5B', sauce: '#35312E' },
};

const SCALLOP_COUNT = 14;

// One arc for each scallop, between the points at which neighbouring scallops meet.
const rimPath = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = ((index + 0.5) / SCALLOP_COUNT) * 2 * Math.PI;
  const point = [Math.cos(angle), Math.sin(angle)].map((unit) => (60 + 52 * unit).toFixed(2));
  return `${index === 0 ? 'M' : 'A12.5 12.5 0 0 1 '}${point.join(' ')}`;
}).join('');

type BadgeArtProps = { code: BadgeCode; size: number; isLocked?: boolean };

export function BadgeArt({ code, size, isLocked = false }: BadgeArtProps) {
  const { scheme } = useActiveTheme();
  const palette = isLocked ? lockedPalettes[scheme] : { ...symbolColors, ...earnedColors[code] };

  return (
    <ArtCanvas size={size} viewBox="0 0 120 120">
      <Path d={rimPath} fill={palette.rim} />
      <Circle cx={60} cy={60} r={43} fill={palette.face} />
      <Circle
        cx={60}
        cy={60}
        r={38.5}
        fill="none"
        stroke={palette.cream}
        strokeOpacity={0.45}
        strokeWidth={1.5}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      {badgeSymbols[code](palette)}
    </ArtCanvas>
  );
}
