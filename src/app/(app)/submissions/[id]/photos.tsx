export { PhotoViewerScreen as default } from '@/pages/photo-viewer/ui/photo-viewer-screen';
