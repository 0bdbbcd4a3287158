import { ApiError } from '@/shared/api/api-error';
import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { useServices } from '@/shared/services/services-context';
import type { SourcePhoto } from '@/shared/services/types';
import { uploadPhoto } from '../api/media-api';

/** Converts and uploads one photo. A failed conversion rejects with `unsupported_image`. */
export function useUploadPhoto() {
  const { photoConverter, photoFiles } = useServices();
  return useExclusiveMutation({
    mutationFn: async (photo: SourcePhoto) => {
      const converted = await photoConverter.convertPhoto(photo).catch(() => {
        throw new ApiError('unsupported_image');
      });
      return uploadPhoto(photoFiles, converted.uri);
    },
  });
}
