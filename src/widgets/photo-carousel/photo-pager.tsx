import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  type AccessibilityActionEvent,
} from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Schemas } from '@/shared/api/schemas';
import { PageDots } from '@/shared/components/page-dots';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { usePagingGesture } from './use-paging-gesture';

type PhotoPagerProps = {
  photos: Schemas['Photo'][];
  handle: string;
  size: { width: number; height: number };
  dotsOffset: number;
  shouldPreload: boolean;
  onPress: (photoIndex: number) => void;
};

export function PhotoPager(props: PhotoPagerProps) {
  const { photos, handle, size, dotsOffset, shouldPreload, onPress } = props;
  const { t } = useTranslation();
  const carousel = useRef<CarouselRef>(null);
  const pagingProps = usePagingGesture(size.width, photos.length);
  const hasSwiped = useRef(false);
  const [activeIndex, setActiveIndex] = useState(0);
  const [lastLoadedIndex, setLastLoadedIndex] = useState(-1);
  const [wasTouched, setWasTouched] = useState(false);
  const canPreload = (shouldPreload || wasTouched) && lastLoadedIndex >= activeIndex;
  const lastRequestedIndex = canPreload ? activeIndex + 1 : activeIndex;

  const clampIndex = (index: number) => Math.max(0, Math.min(photos.length - 1, index));
  const getLabel = (index: number) =>
    t('home.carousel.photoAt', { handle, position: index + 1, total: photos.length });

  function handlePressIn() {
    hasSwiped.current = false;
    setWasTouched(true);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const index = clampIndex(activeIndex + (nativeEvent.actionName === 'nextPhoto' ? 1 : -1));
    carousel.current?.scrollTo({ index, animated: false });
    setActiveIndex(index);
    AccessibilityInfo.announceForAccessibility(getLabel(index));
  }

  return (
    <Pressable
      role="button"
      aria-label={getLabel(activeIndex)}
      accessibilityActions={[
        { name: 'nextPhoto', label: t('home.carousel.nextPhoto') },
        { name: 'previousPhoto', label: t('home.carousel.previousPhoto') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={handlePressIn}
      onPress={() => !hasSwiped.current && onPress(activeIndex)}
    >
      <Carousel
        ref={carousel}
        data={photos}
        loop={false}
        style={size}
        {...pagingProps}
        onScrollStart={() => (hasSwiped.current = true)}
        onSnapToItem={() => (hasSwiped.current = false)}
        onProgressChange={(progress) => setActiveIndex(clampIndex(Math.round(progress)))}
        renderItem={({ item, index }) =>
          index <= lastRequestedIndex ? (
            <RemotePhoto
              photo={item}
              size="feed"
              style={size}
              onLoad={() => setLastLoadedIndex((previous) => Math.max(previous, index))}
            />
          ) : (
            <Image source={{ thumbhash: item.thumbhash }} accessibilityLabel="" style={size} />
          )
        }
      />
      <PageDots
        count={photos.length}
        activeIndex={activeIndex}
        style={[styles.dots, { bottom: dotsOffset }]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ dots: { position: 'absolute', left: 0, right: 0 } });
