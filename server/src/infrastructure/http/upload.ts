import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { createFieldError } from './api-error.js';

/** Returns a function that buffers the only file of a multipart/form-data request. */
export function createUploadReader(fieldName: string, maxBytes: number) {
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 };
  const parseMultipart = promisify(multer({ limits }).single(fieldName));
  const createMissingFileError = () =>
    createFieldError('validation_failed', fieldName, 'Expected one multipart/form-data file');

  return async function readUpload(request: Request, response: Response) {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
        throw createFieldError('payload_too_large', fieldName, `Exceeds ${maxBytes} bytes`);
      }
      throw createMissingFileError();
    }
    if (!request.file) throw createMissingFileError();
    return request.file.buffer;
  };
}
