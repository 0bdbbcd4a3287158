import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type MediaStorage = Disk;

export function createDirectoryStorage(directory: string): MediaStorage {
  return new Disk(new FSDriver({ location: resolve(directory), visibility: 'private' }));
}
