import { httpClient } from './http-client';

export type PhotoSize = 'thumbnail' | 'feed' | 'full';

export function getPhotoUrl(key: string, size: PhotoSize): string {
  return httpClient.getUri({ url: `/media/${key}/${size}` });
}
