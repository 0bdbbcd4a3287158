import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Sparkle } from './sparkle';

export type BadgeCode =
  | 'firstSlice'
  | 'pizzaEnthusiast'
  | 'weeklyWinner'
  | 'podium'
  | 'crowdFavorite'
  | 'streak4'
  | 'commentCrust'
  | 'tasteTester'
  | 'ovenExplorer';

export type BadgePalette = Record<'rim' | 'face' | 'cream' | 'cheese' | 'sauce', string>;

const roundStroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The picture at the centre of each badge, on a 120 × 120 canvas. */
export const badgeSymbols: Record<BadgeCode, (palette: BadgePalette) => ReactNode> = {
  firstSlice: ({ cream, cheese, sauce }) => (
    <>
      <Path d="M40 45Q60 36 80 45L63 85q-3 5-6 0Z" fill={cheese} />
      <Path d="M40 43Q60 33 80 43" {...roundStroke} stroke={cream} strokeWidth={8} />
      <Circle cx={54} cy={53} r={4.5} fill={sauce} />
      <Circle cx={66} cy={57} r={4} fill={sauce} />
      <Circle cx={59} cy={69} r={4} fill={sauce} />
    </>
  ),
  pizzaEnthusiast: ({ face, cream, cheese, sauce }) => (
    <>
      <Circle cx={60} cy={60} r={27} fill={cream} />
      <Circle cx={60} cy={60} r={21.5} fill={cheese} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 60 60)`}>
          <Path d="M60 60V32" stroke={face} strokeWidth={2.5} />
          <Circle cx={68} cy={49} r={3.8} fill={sauce} />
        </G>
      ))}
    </>
  ),
  weeklyWinner: ({ face, cream }) => (
    <>
      <Path d="M45 37h30v17a15 15 0 0 1-30 0ZM57 67h6v11h-6Z" fill={cream} />
      <Path
        d="M45 42h-8q-1 15 11 16M75 42h8q1 15-11 16"
        {...roundStroke}
        stroke={cream}
        strokeWidth={4}
      />
      <Rect x={48} y={77} width={24} height={7} rx={3} fill={cream} />
      <Sparkle x={60} y={51} scale={0.8} fill={face} />
    </>
  ),
  podium: ({ cream, cheese }) => (
    <>
      <Rect x={52} y={54} width={16} height={26} rx={2.5} fill={cream} />
      <Rect x={35} y={63} width={15} height={17} rx={2.5} fill={cream} opacity={0.85} />
      <Rect x={70} y={68} width={15} height={12} rx={2.5} fill={cream} opacity={0.7} />
      <Sparkle x={60} y={41} fill={cheese} />
    </>
  ),
  crowdFavorite: ({ cream, cheese }) => (
    <>
      <Path d="M60 84C30 66 33 41 49 41q8 0 11 8 3-8 11-8c16 0 19 25-11 43Z" fill={cream} />
      <Sparkle x={80} y={39} scale={0.75} fill={cheese} />
    </>
  ),
  streak4: ({ face, cream }) => (
    <>
      <Path
        d="M61 32c3 14 19 19 19 35a20 20 0 0 1-40 0q0-10 8-16 0 7 4 8-2-18 9-27Z"
        fill={cream}
      />
      <Path d="M63 80V60L52 74h16" {...roundStroke} stroke={face} strokeWidth={4} />
    </>
  ),
  commentCrust: ({ cream, sauce }) => (
    <>
      <Path
        d="M47 40h26a12 12 0 0 1 12 12v10a12 12 0 0 1-12 12H58L46 84V74a12 12 0 0 1-11-12V52a12 12 0 0 1 12-12Z"
        fill={cream}
      />
      {[48, 60, 72].map((x) => (
        <Circle key={x} cx={x} cy={57} r={4} fill={sauce} />
      ))}
    </>
  ),
  tasteTester: ({ cream }) => (
    <>
      <Path
        d="M42 38v12a8 8 0 0 0 16 0V38M50 38v45M75 60v23"
        {...roundStroke}
        stroke={cream}
        strokeWidth={4.5}
      />
      <Path d="M77 36v28H66q-1-22 11-28Z" fill={cream} />
    </>
  ),
  ovenExplorer: ({ face, cream, cheese }) => (
    <>
      <Path d="M35 76a25 27 0 0 1 50 0Z" fill={cream} />
      <Rect x={55} y={36} width={10} height={16} rx={2} fill={cream} />
      <Rect x={33} y={75} width={54} height={6} rx={3} fill={cream} />
      <Path d="M47 75a13 15 0 0 1 26 0Z" fill={face} />
      <Path d="M60 63q7 6 4 12h-8q-3-6 4-12Z" fill={cheese} />
    </>
  ),
};
