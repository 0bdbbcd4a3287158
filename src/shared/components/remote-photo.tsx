import { Image, type ImageProps } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';
import { getPhotoUrl, type PhotoSize } from '../api/photo-url';

const FADE_DURATION_MS = 180;

type RemotePhotoProps = Pick<
  ImageProps,
  'style' | 'contentFit' | 'priority' | 'onLoad' | 'allowDownscaling'
> & {
  photo: { key: string; thumbhash?: string };
  size: PhotoSize;
  /** Omit it for a photo inside a labelled control. */
  label?: string;
};

/** A photo from the server, fading in from its ThumbHash. Safe in a recycled list row. */
export function RemotePhoto({ photo, size, label = '', ...imageProps }: RemotePhotoProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={{ uri: getPhotoUrl(photo.key, size) }}
      placeholder={photo.thumbhash && { thumbhash: photo.thumbhash }}
      placeholderContentFit={imageProps.contentFit ?? 'cover'}
      recyclingKey={photo.key}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={label !== ''}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
