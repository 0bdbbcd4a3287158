import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type ArtCanvasProps = { size: number; viewBox: string; children: ReactNode };

/** A square drawing that screen readers skip. */
export function ArtCanvas({ size, viewBox, children }: ArtCanvasProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
