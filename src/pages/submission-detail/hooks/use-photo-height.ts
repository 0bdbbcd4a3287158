import { useWindowDimensions } from 'react-native';
import { radius, spacing } from '@/shared/design/tokens';

/** How far the rounded panel covers the bottom of the photo. */
export const PANEL_OVERLAP = radius.xl;

/** About square, and capped so that the Vote button is above the fold on short screens. */
export function usePhotoHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height / 2) + spacing.lg;
}
