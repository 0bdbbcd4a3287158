import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Schemas } from '@/shared/api/schemas';
import { RemotePhoto } from '@/shared/components/remote-photo';

/** The whole photo, as large as the screen allows. Its size bounds the gallery's panning. */
export function FittedPhoto({ photo }: { photo: Schemas['Photo'] }) {
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());
  return (
    <View testID="fitted-photo" style={size}>
      {/* The feed size is already cached: it shows until the full size loads, and offline. */}
      <RemotePhoto photo={photo} size="feed" contentFit="contain" style={StyleSheet.absoluteFill} />
      <RemotePhoto
        photo={{ key: photo.key }}
        size="full"
        contentFit="contain"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
