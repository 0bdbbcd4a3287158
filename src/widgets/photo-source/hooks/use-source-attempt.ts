import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/shared/services/services-context';
import type {
  PermissionService,
  PermissionStatus,
  PickResult,
  SourcePhoto,
} from '@/shared/services/types';
import type { PhotoSourceName, SourceProblem } from '../types';

type AttemptStatus = 'opening' | 'cameraOpen' | SourceProblem;

/**
 * Opens `source` on mount, and again when the user returns from Settings with the permission
 * granted. `onPicked` receives the library's photos: none when the picker was cancelled.
 */
export function useSourceAttempt(
  source: PhotoSourceName,
  maxCount: number,
  onPicked: (photos: SourcePhoto[]) => void,
) {
  const { camera, photoLibrary, crashReporter } = useServices();
  const [status, setStatus] = useState<AttemptStatus>('opening');

  function reportFailure(error: unknown) {
    crashReporter.reportError(error);
    setStatus('failed');
  }

  function handleCameraPermission(permission: PermissionStatus) {
    setStatus(permission === 'granted' ? 'cameraOpen' : 'denied');
  }

  function handlePickResult(result: PickResult) {
    if (result.status === 'denied') setStatus('denied');
    else onPicked(result.photos);
  }

  const openSource = useEffectEvent(() => {
    if (source === 'camera') obtainPermission(camera).then(handleCameraPermission, reportFailure);
    else photoLibrary.pickPhotos(maxCount).then(handlePickResult, reportFailure);
  });

  const recheckPermission = useEffectEvent(async () => {
    const permission = await (source === 'camera' ? camera : photoLibrary).getPermission();
    // An undetermined camera would prompt again, which the user has just refused.
    const isAllowed = source === 'camera' ? permission === 'granted' : permission !== 'denied';
    if (isAllowed) setStatus('opening');
  });

  useEffect(() => {
    if (status === 'opening') openSource();
    if (status !== 'denied') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void recheckPermission();
    });
    return () => subscription.remove();
  }, [status]);

  return { status, reportFailure, retry: () => setStatus('opening') };
}

async function obtainPermission({ getPermission, requestPermission }: PermissionService) {
  const permission = await getPermission();
  return permission === 'undetermined' ? requestPermission() : permission;
}
