import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { getErrorCode } from '../lib/errorDetails.ts';
import { ApiError } from '../lib/errors.ts';

// The largest JSON body is a bulk action's list of IDs.
const parseJson = promisify(express.json({ limit: '512kb' }));

export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body ?? {};
}

/** Returns the text fields of a multipart body, with the uploaded bytes as `file`. */
export async function readMultipartBody(
  request: Request,
  response: Response,
  maxFileBytes: number,
): Promise<unknown> {
  // multer would wait indefinitely for a request that was aborted before it began to listen.
  if (request.destroyed) throw new ApiError('validation_failed', 'The request was aborted');

  // The largest field is an import's list of row numbers.
  const limits = { fileSize: maxFileBytes, files: 1, fields: 16, fieldSize: 128 * 1024 };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (getErrorCode(error) === 'LIMIT_FILE_SIZE') {
      throw new ApiError('payload_too_large', `file exceeds ${maxFileBytes} bytes`, {
        details: { limit: maxFileBytes },
      });
    }
    throw new ApiError('validation_failed', 'Expected a multipart body with one part named file');
  }
  return { ...request.body, file: request.file?.buffer };
}
