import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ConfettiViewProps } from '@/shared/services/types';
import animation from '@assets/animations/confetti.json';

// Each Lottie layer is one piece: a rectangle and its fill, with position and rotation keyframes.
const pieces = animation.layers.map(({ ind, ks, shapes: [rectangle, fill] }) => {
  const [x = 0, y = 0] = ks.p.k.at(-1)?.s ?? [];
  const [angle = 0] = ks.r.k.at(-1)?.s ?? [];
  const [width = 0, height = 0] = rectangle?.s?.k ?? [];
  const channels = fill?.c?.k.slice(0, 3).map((channel) => Math.round(channel * 255)) ?? [];
  const transform = `translate(${x} ${y}) rotate(${angle}) translate(${-width / 2} ${-height / 2})`;
  return { index: ind, width, height, transform, fill: `rgb(${channels.join(',')})` };
});

/** Draws the animation's last frame, because the web Lottie player fetches WASM from a CDN. */
export function StillConfetti({ style }: ConfettiViewProps) {
  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${animation.w} ${animation.h}`}>
        {pieces.map(({ index, ...piece }) => (
          <Rect key={index} rx={2.5} {...piece} />
        ))}
      </Svg>
    </View>
  );
}
