import { LIMITS } from '@chageun/domain/contracts/limits';
import type {} from '@fastify/multipart';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';

/** The bytes of the multipart field `image`. */
export const UploadedImage = createParamDecorator((_: unknown, context: ExecutionContext) =>
  imageIn(context.switchToHttp().getRequest<FastifyRequest>()),
);

async function imageIn(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(refuseForm);
  const bytes = await part?.toBuffer().catch(refuseForm);
  if (!bytes || part?.fieldname !== 'image') refuseForm();
  // The plugin's own check misses a file that is only just over the limit.
  if (part.file.truncated) {
    throw new ApiError('photo_too_large', `A photo is at most ${LIMITS.photoBytes / 1024 / 1024} MB`);
  }
  return bytes;
}

function refuseForm(cause?: unknown): never {
  throw new ApiError('invalid_request', 'Send one file as multipart/form-data, in a field named "image"', {
    fields: { image: 'Required' },
    cause,
  });
}
