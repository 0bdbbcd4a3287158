import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '@/shared/components/skeleton';
import { radius } from '@/shared/design/tokens';

const HANDLE_WIDTHS = [130, 100, 150, 110];

export function StandingRowsSkeleton() {
  return (
    <SkeletonGroup>
      {HANDLE_WIDTHS.map((width) => (
        <SkeletonRow key={width}>
          <SkeletonBlock width={24} height={14} />
          <SkeletonBlock width={48} height={48} borderRadius={radius.sm} />
          <SkeletonBlock width={width} height={14} />
        </SkeletonRow>
      ))}
    </SkeletonGroup>
  );
}
