import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { BucketLocation } from './s3-driver.js';

export type MediaLocation = { directory: string } | BucketLocation;
export type MediaStorage = Pick<Disk, 'put' | 'getBytes' | 'delete' | 'deleteAll'>;

/** Imports the S3 SDK on demand, so that a server with a directory spends no memory on it. */
function createBucketStorage(location: BucketLocation): MediaStorage {
  const disk = import('./s3-driver.js').then((module) => new Disk(module.createS3Driver(location)));
  return {
    put: async (path, contents, options) => (await disk).put(path, contents, options),
    getBytes: async (path) => (await disk).getBytes(path),
    delete: async (path) => (await disk).delete(path),
    deleteAll: async (prefix) => (await disk).deleteAll(prefix),
  };
}

export function createMediaStorage(location: MediaLocation): MediaStorage {
  if ('bucket' in location) return createBucketStorage(location);
  return new Disk(new FSDriver({ location: resolve(location.directory), visibility: 'private' }));
}
