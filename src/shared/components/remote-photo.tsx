import { Image, type ImageProps } from 'expo-image';
import { useReducedMotion } from 'react-native-reanimated';
import { getPhotoUrl, type PhotoSize } from '../api/photo-url';

const FADE_DURATION_MS = 180;

type RemotePhotoProps = Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'allowDownscaling'> & {
  photo: { key: string; thumbhash?: string };
  size: PhotoSize;
};

/** A server photo that fades in from its ThumbHash. The control around it carries the label. */
export function RemotePhoto({ photo, size, ...imageProps }: RemotePhotoProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={{ uri: getPhotoUrl(photo.key, size) }}
      placeholder={photo.thumbhash && { thumbhash: photo.thumbhash }}
      placeholderContentFit={imageProps.contentFit ?? 'cover'}
      recyclingKey={photo.key}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={false}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
