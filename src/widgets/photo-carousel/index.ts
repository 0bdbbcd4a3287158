export { PhotoCarousel } from './photo-carousel';
