import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from '@/shared/services/types';

import { getPermissionStatus } from '../permissions';

const getPermission = () => getPermissionStatus(getMediaLibraryPermissionsAsync);

/**
 * The system picker hands over only the chosen photos, so the app never prompts for the whole
 * library. It still honours a denial or restriction that the system reports.
 */
export const photoLibrary: PhotoLibrary = {
  getPermission,
  async pickPhotos(maxCount) {
    if ((await getPermission()) === 'denied') return { status: 'denied' };

    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // The document picker of older Android versions ignores `selectionLimit`.
    const photos = (assets ?? []).slice(0, maxCount).map(({ uri }) => ({ uri }));
    return { status: 'picked', photos };
  },
};
