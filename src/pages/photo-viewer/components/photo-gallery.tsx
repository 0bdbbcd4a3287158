import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { PagerControls } from './pager-controls';
import { ZoomablePhotos } from './zoomable-photos';

type PhotoGalleryProps = { submission: Schemas['Submission']; initialIndex: number };

export function PhotoGallery({ submission: { photos, author }, initialIndex }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const startIndex = photos[initialIndex] ? initialIndex : 0;
  const [activeIndex, setActiveIndex] = useState(startIndex);

  return (
    <View style={styles.gallery}>
      <View
        accessible
        role="img"
        aria-label={t('submission.viewer.photo', {
          position: activeIndex + 1,
          photoCount: photos.length,
          handle: formatHandle(t, author),
        })}
        style={styles.gallery}
      >
        <ZoomablePhotos
          galleryRef={galleryRef}
          photos={photos}
          initialIndex={startIndex}
          onIndexChange={setActiveIndex}
        />
      </View>
      {photos.length > 1 && (
        <PagerControls
          activeIndex={activeIndex}
          photoCount={photos.length}
          onIndexChange={(index) => galleryRef.current?.setIndex(index)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gallery: { flex: 1 } });
