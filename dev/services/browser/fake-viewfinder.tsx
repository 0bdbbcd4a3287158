import { Image } from 'expo-image';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '@/shared/services/types';

import cameraPhoto from './camera-photo.jpg';

/** A camera that always points at the same pizza. */
export function FakeViewfinder({ ref, style, onReady }: ViewfinderProps) {
  const photoUri = useRef('');
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: photoUri.current }) }));

  return (
    <View aria-hidden style={style}>
      <Image
        source={cameraPhoto}
        alt=""
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => {
          photoUri.current = source.url;
          onReady?.();
        }}
      />
    </View>
  );
}
