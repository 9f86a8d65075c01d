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
  try {
    const part = await request.file();
    if (part?.fieldname === 'image') return await part.toBuffer();
    part?.file.resume();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('photo_too_large', `A photo is at most ${LIMITS.photoBytes / 1024 / 1024} MB`);
    }
  }
  throw new ApiError('invalid_request', 'Send one file as multipart/form-data, in a field named "image"', {
    fields: { image: 'Required' },
  });
}
