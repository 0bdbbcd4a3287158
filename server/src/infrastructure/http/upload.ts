import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import pLimit from 'p-limit';
import { ApiError, createFieldError } from './api-error.js';

// Half of Node's thread pool, whose other threads stay free for file reads and password hashes.
export const MAX_PROCESSING_COUNT = 2;
export const MAX_WAITING_COUNT = 64;

/**
 * Returns a function that saves the only file of a multipart/form-data request and passes its path
 * to `processFile`. Uploads wait their turn as temporary files, so a burst or a slow client holds
 * no memory.
 */
export function createUploadProcessor<Result>(
  fieldName: string,
  maxBytes: number,
  processFile: (path: string) => Promise<Result>,
) {
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 };
  const parseMultipart = promisify(multer({ limits, storage: diskStorage({}) }).single(fieldName));
  const runLimited = pLimit(MAX_PROCESSING_COUNT);
  const createMissingFileError = () =>
    createFieldError('validation_failed', fieldName, 'Expected one multipart/form-data file');

  async function saveFile(request: Request, response: Response) {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        throw createFieldError('payload_too_large', fieldName, `Exceeds ${maxBytes} bytes`);
      }
      // A failed system call, such as a write to a full disk, is not the client's fault.
      if (error instanceof Error && 'syscall' in error) {
        throw new ApiError('service_unavailable', 'The upload cannot be saved', { cause: error });
      }
      throw createMissingFileError();
    }
    if (!request.file) throw createMissingFileError();
    return request.file.path;
  }

  return async function processUpload(request: Request, response: Response) {
    const path = await saveFile(request, response);
    try {
      if (runLimited.pendingCount >= MAX_WAITING_COUNT) {
        throw new ApiError('service_unavailable', `${MAX_WAITING_COUNT} uploads are waiting`);
      }
      return await runLimited(processFile, path);
    } finally {
      await rm(path, { force: true });
    }
  };
}
