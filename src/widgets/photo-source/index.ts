export type { PhotoSourceName } from './types';
export { PhotoSource } from './ui/photo-source';
