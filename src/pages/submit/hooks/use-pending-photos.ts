import { useRef, useState } from 'react';
import type { DraftEditor } from '@/entities/draft';
import type { SourcePhoto } from '@/shared/services/types';

/** A chosen photo that is not in the draft: it is being converted, or its conversion failed. */
type PendingPhoto = { id: number; hasFailed: boolean };

export type PendingPhotos = ReturnType<typeof usePendingPhotos>;

export function usePendingPhotos({ addPhoto }: DraftEditor) {
  const [photos, setPhotos] = useState<PendingPhoto[]>([]);
  const nextId = useRef(0);
  // Photos convert one at a time: it keeps their order, and each decoded photo is large.
  const conversionQueue = useRef(Promise.resolve());

  function removePhoto(id: number) {
    setPhotos((current) => current.filter((photo) => photo.id !== id));
  }

  function markFailed(id: number) {
    setPhotos((current) =>
      current.map((photo) => (photo.id === id ? { id, hasFailed: true } : photo)),
    );
  }

  function enqueuePhotos(sourcePhotos: SourcePhoto[]) {
    for (const sourcePhoto of sourcePhotos) {
      const id = nextId.current++;
      setPhotos((current) => [...current, { id, hasFailed: false }]);
      conversionQueue.current = conversionQueue.current
        .then(() => addPhoto(sourcePhoto))
        .then(
          () => removePhoto(id),
          () => markFailed(id),
        );
    }
  }

  const failedCount = photos.filter(({ hasFailed }) => hasFailed).length;
  const isConverting = failedCount < photos.length;
  return { photos, failedCount, isConverting, enqueuePhotos, removePhoto };
}
