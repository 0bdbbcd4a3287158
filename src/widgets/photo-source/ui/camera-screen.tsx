import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { createThemedStyles } from '@/shared/design/theme';
import { sizes, spacing } from '@/shared/design/tokens';
import { useServices } from '@/shared/services/services-context';
import type {
  CameraFacing,
  CameraFlash,
  SourcePhoto,
  ViewfinderHandle,
} from '@/shared/services/types';
import type { PhotoSubject } from '../types';
import { CaptureControls, ReviewControls } from './camera-controls';
import { SquareFrame } from './square-frame';

type CameraScreenProps = {
  subject: PhotoSubject;
  onPhoto: (photo: SourcePhoto) => void;
  /** The camera could not start. */
  onError: (error: Error) => void;
  onClose: () => void;
};

export function CameraScreen({ subject, onPhoto, onError, onClose }: CameraScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>(subject === 'avatar' ? 'front' : 'back');
  const [flash, setFlash] = useState<CameraFlash>('off');
  const [isReady, setIsReady] = useState(false);
  const capture = useExclusiveMutation({
    mutationFn: async () => viewfinderRef.current?.takePhoto(),
  });
  const photo = capture.data;

  const guide = photo ? t('submit.camera.review') : t(`submit.camera.guide.${subject}`);
  const caption = capture.isError ? t('submit.camera.captureFailed') : guide;
  useAnnouncement(caption);

  return (
    <Modal
      // A push tap can open another screen, which a visible modal would cover.
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={photo ? capture.reset : onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('components.close')}
            variant="onPhoto"
            onPress={onClose}
          />
          <AppText
            isHeader
            variant="bodyStrong"
            color="onPhoto"
            align="center"
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
        <SquareFrame>
          {/* Stays mounted under the photo, so that Retake needs no camera start. */}
          <camera.Viewfinder
            ref={viewfinderRef}
            facing={facing}
            flash={flash}
            style={StyleSheet.absoluteFill}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
          {photo && (
            <Image
              accessible
              accessibilityLabel={t('submit.camera.preview')}
              source={photo}
              style={StyleSheet.absoluteFill}
            />
          )}
        </SquareFrame>
        {photo ? (
          <ReviewControls onRetake={capture.reset} onUse={() => onPhoto(photo)} />
        ) : (
          <CaptureControls
            flash={flash}
            isDisabled={!isReady || capture.isPending}
            onFlashChange={setFlash}
            onCapture={() => capture.mutate()}
            onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        )}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.photoBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  caption: { flex: 1, marginRight: sizes.touchTarget },
}));
