import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { spacing } from '@/shared/design/tokens';
import { usePullToClose } from '../hooks/use-pull-to-close';
import { FittedPhoto } from './fitted-photo';
import { PhotoPager } from './photo-pager';

// A double tap zooms to this scale too.
const MAX_SCALE = 4;

type PhotoGalleryProps = { submission: Schemas['Submission']; initialIndex: number };

export function PhotoGallery({ submission: { photos, author }, initialIndex }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(photos[initialIndex] ? initialIndex : 0);
  const handlePull = usePullToClose();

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
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.key}
          renderItem={renderPhoto}
          initialIndex={activeIndex}
          gap={spacing.lg}
          maxScale={MAX_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setActiveIndex}
          onVerticalPull={handlePull}
        />
      </View>
      {photos.length > 1 && (
        <PhotoPager
          activeIndex={activeIndex}
          photoCount={photos.length}
          onIndexChange={(index) => galleryRef.current?.setIndex(index)}
        />
      )}
    </View>
  );
}

function renderPhoto(photo: Schemas['Photo']) {
  return <FittedPhoto photo={photo} />;
}

const styles = StyleSheet.create({ gallery: { flex: 1 } });
