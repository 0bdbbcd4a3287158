import type { SourcePhoto } from '@/shared/services/types';
import { useSourceAttempt } from '../hooks/use-source-attempt';
import type { PhotoSourceName, PhotoSubject } from '../types';
import { CameraScreen } from './camera-screen';
import { SourceProblemSheet } from './source-problem-sheet';

type PhotoSourceProps = {
  /** The source to open, or null for none. */
  source: PhotoSourceName | null;
  subject?: PhotoSubject;
  maxCount: number;
  /** Receives null when the source closes, or the other source when the user switches to it. */
  onSourceChange: (source: PhotoSourceName | null) => void;
  /** Receives 1 to `maxCount` photos, not yet converted. */
  onPhotos: (photos: SourcePhoto[]) => void;
};

/** The camera screen, the library picker, and the sheet that explains why one cannot open. */
export function PhotoSource({ source, ...props }: PhotoSourceProps) {
  return source && <OpenSource key={source} source={source} {...props} />;
}

function OpenSource({
  source,
  subject = 'pizza',
  maxCount,
  onSourceChange,
  onPhotos,
}: PhotoSourceProps & { source: PhotoSourceName }) {
  const { status, reportFailure, retry } = useSourceAttempt(source, maxCount, deliverPhotos);
  const closeSource = () => onSourceChange(null);

  function deliverPhotos(photos: SourcePhoto[]) {
    closeSource();
    if (photos.length > 0) onPhotos(photos);
  }

  if (status === 'opening') return null;
  if (status === 'cameraOpen') {
    return (
      <CameraScreen
        subject={subject}
        onPhoto={(photo) => deliverPhotos([photo])}
        onError={reportFailure}
        onClose={closeSource}
      />
    );
  }
  return (
    <SourceProblemSheet
      source={source}
      subject={subject}
      problem={status}
      onRetry={retry}
      onSwitchSource={() => onSourceChange(source === 'camera' ? 'library' : 'camera')}
      onClose={closeSource}
    />
  );
}
