import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { useActiveTheme } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import { PhotoPager } from './photo-pager';

type PhotoCarouselProps = {
  submission: Pick<Schemas['Submission'], 'id' | 'author' | 'photos'>;
  /** The default is the window's width, which makes the photos square. */
  height?: number;
  /** The distance from the page dots to the bottom edge. */
  dotsOffset?: number;
  /** When false, the next photo loads only after the carousel has been touched. */
  shouldPreload?: boolean;
  onPress: (photoIndex: number) => void;
};

/** A submission's photos, as wide as the window. */
export function PhotoCarousel({
  submission: { id, author, photos },
  height,
  dotsOffset = spacing.md,
  shouldPreload = true,
  onPress,
}: PhotoCarouselProps) {
  const { t } = useTranslation();
  const { colors } = useActiveTheme();
  const { width } = useWindowDimensions();
  const size = { width, height: height ?? width };
  const handle = formatHandle(t, author);
  const [coverPhoto] = photos;

  return (
    <View style={[size, { backgroundColor: colors.surface }]}>
      {photos.length === 1 && coverPhoto ? (
        <Pressable
          role="button"
          aria-label={t('home.carousel.photo', { handle })}
          onPress={() => onPress(0)}
          style={size}
        >
          <RemotePhoto photo={coverPhoto} size="feed" style={StyleSheet.absoluteFill} />
        </Pressable>
      ) : (
        // The key discards the scroll offset when a list recycles this row for another submission.
        <PhotoPager
          key={id}
          photos={photos}
          handle={handle}
          size={size}
          dotsOffset={dotsOffset}
          shouldPreload={shouldPreload}
          onPress={onPress}
        />
      )}
    </View>
  );
}
