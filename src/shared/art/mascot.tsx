import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ArtCanvas } from './art-canvas';
import { Sparkle } from './sparkle';

export type MascotMood = 'happy' | 'celebrating' | 'sleeping' | 'worried';

const INK = '#3B2114';
const SAUCE = '#E2492B';
const BASIL = '#3E9457';
const BLUSH = '#F2724B';
const GOLD = '#F2B53C';

const roundStroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const faceStroke = { ...roundStroke, stroke: INK, strokeWidth: 4 } as const;

const body = (
  <>
    <Ellipse cx={120} cy={228} rx={46} ry={6} fill="#000" opacity={0.08} />
    <Path d="M50 88Q120 58 190 88L131 211Q120 230 109 211Z" fill={SAUCE} />
    <Path
      d="M56 101Q120 76 184 101L163 145Q166 160 164 170a7 7 0 0 1-14 1L130 211Q120 229 110 211Z"
      fill="#FFCF5C"
    />
    <Path d="M56 101Q64 98 72 96L117 221Q113 218 110 211Z" fill="#F7B63E" opacity={0.55} />
    <Path d="M50 84Q120 52 190 84" {...roundStroke} stroke="#E09A4C" strokeWidth={28} />
    <Path d="M52 77Q120 47 188 77" {...roundStroke} stroke="#F2BB72" strokeWidth={9} />
    <G fill="#A9602A" opacity={0.6}>
      <Ellipse cx={66} cy={84} rx={4} ry={2.5} />
      <Ellipse cx={168} cy={82} rx={5} ry={2.5} />
      <Ellipse cx={184} cy={88} rx={2.5} ry={2} />
    </G>
    <Circle cx={121} cy={184} r={11} fill="#D63C22" />
    <Circle cx={118} cy={181} r={2} fill="#F58A66" />
    <Circle cx={125} cy={187} r={1.5} fill="#F58A66" />
    <Path d="M148 100q16-6 22 7-15 8-22-7Z" fill={BASIL} />
    <Circle cx={90} cy={140} r={8} fill={BLUSH} opacity={0.65} />
    <Circle cx={150} cy={140} r={8} fill={BLUSH} opacity={0.65} />
    <G transform="rotate(-8 120 50)" stroke="#E6D8C8" strokeWidth={2.5} strokeLinejoin="round">
      <Path
        d="M95 70V50a16 16 0 0 1 3-31 22 19 0 0 1 44 0 16 16 0 0 1 3 31v20q-25-6-50 0Z"
        fill="#FFF"
      />
      <Path d="M96 57q24-5 48 0" fill="none" />
    </G>
  </>
);

const openEyes = (
  <>
    <Ellipse cx={102} cy={125} rx={6} ry={8} fill={INK} />
    <Ellipse cx={138} cy={125} rx={6} ry={8} fill={INK} />
    <Circle cx={104} cy={122} r={2.3} fill="#FFF" />
    <Circle cx={140} cy={122} r={2.3} fill="#FFF" />
  </>
);

const smile = (
  <>
    <Path d="M108 141h24a12 13 0 0 1-24 0Z" fill={INK} />
    <Path d="M113 151q7-6 14 0-7 6-14 0Z" fill={BLUSH} />
  </>
);

const expressions: Record<MascotMood, ReactNode> = {
  happy: (
    <>
      {openEyes}
      {smile}
      <Sparkle x={206} y={46} scale={1.2} fill={GOLD} />
      <Sparkle x={34} y={140} scale={0.9} fill={GOLD} />
    </>
  ),
  celebrating: (
    <>
      <Path d="M94 128q8-11 16 0M130 128q8-11 16 0" {...faceStroke} />
      {smile}
      <Sparkle x={208} y={44} scale={1.4} fill={GOLD} />
      <Sparkle x={28} y={50} fill={BASIL} />
      <Sparkle x={40} y={160} scale={1.2} fill={GOLD} />
      <Sparkle x={202} y={156} fill={SAUCE} />
      <Circle cx={222} cy={110} r={4} fill={BASIL} />
      <Circle cx={18} cy={112} r={4} fill={SAUCE} />
    </>
  ),
  sleeping: (
    <>
      <Path d="M94 127q8 7 16 0M130 127q8 7 16 0" {...faceStroke} />
      <Ellipse cx={120} cy={147} rx={4.5} ry={5.5} fill={INK} />
      <Path d="M190 40h13l-13 14h13M211 16h17l-17 18h17" {...faceStroke} stroke="#B3A498" />
    </>
  ),
  worried: (
    <>
      {openEyes}
      <Path d="M110 151q10-8 20 0M93 111l13-4M147 111l-13-4" {...faceStroke} />
      <Path d="M196 116q12 17 0 22-12-5 0-22Z" fill="#7CC0EA" />
    </>
  ),
};

export function Mascot({ mood = 'happy', size }: { mood?: MascotMood; size: number }) {
  return (
    <ArtCanvas size={size} viewBox="0 -3 240 240">
      {body}
      {expressions[mood]}
    </ArtCanvas>
  );
}
