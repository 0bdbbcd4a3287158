import { fileURLToPath } from 'node:url';
import { processPhoto, type ProcessedPhoto } from '../../src/features/media/photo-processing.js';
import type { PizzaName } from './pizzas.js';

const photosByPath = new Map<string, Promise<ProcessedPhoto>>();

/** Processes each file only once. */
export function loadSeedPhoto(pizza: PizzaName, photoNumber: number) {
  const path = fileURLToPath(new URL(`photos/${pizza}-${photoNumber}.jpg`, import.meta.url));
  const photo = photosByPath.get(path) ?? processPhoto(path);
  photosByPath.set(path, photo);
  return photo;
}
