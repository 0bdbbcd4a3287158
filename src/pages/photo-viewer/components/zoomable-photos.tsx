import { memo, type RefObject } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Schemas } from '@/shared/api/schemas';
import { spacing } from '@/shared/design/tokens';
import { usePullToClose } from '../hooks/use-pull-to-close';
import { FittedPhoto } from './fitted-photo';

// A double tap zooms to this scale too.
const MAX_SCALE = 4;

type ZoomablePhotosProps = {
  galleryRef: RefObject<GalleryRefType | null>;
  photos: Schemas['Photo'][];
  initialIndex: number;
  onIndexChange: (index: number) => void;
};

/** Memoized, and its props must be stable: every render of `Gallery` resets the zoom. */
export const ZoomablePhotos = memo(function ZoomablePhotos({
  galleryRef,
  photos,
  initialIndex,
  onIndexChange,
}: ZoomablePhotosProps) {
  const handlePull = usePullToClose();
  return (
    <Gallery
      ref={galleryRef}
      data={photos}
      keyExtractor={(photo) => photo.key}
      renderItem={(photo) => <FittedPhoto photo={photo} />}
      initialIndex={initialIndex}
      gap={spacing.lg}
      maxScale={MAX_SCALE}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onVerticalPull={handlePull}
    />
  );
});
