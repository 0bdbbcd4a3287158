export { uploadPhoto } from './api/media-api';
export { useUploadPhoto } from './hooks/use-upload-photo';
