import { Path } from 'react-native-svg';

type SparkleProps = { x: number; y: number; scale?: number; fill: string };

export function Sparkle({ x, y, scale = 1, fill }: SparkleProps) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-10Q2-2 10 0 2 2 0 10-2 2-10 0-2-2 0-10Z"
      fill={fill}
    />
  );
}
