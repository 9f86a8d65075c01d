import { z } from 'zod';
import { EVERY_ROLE, idParamsSchema, photoUrlSchema } from './common.ts';
import { route } from './route.ts';

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const uploadedPhotoSchema = z.object({ url: photoUrlSchema, width: z.int(), height: z.int() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

const URL_PREFIX = '/photos/';

export function photoUrlOf(id: string): string {
  return URL_PREFIX + id;
}

export function photoIdOf(url: string): string {
  return url.slice(URL_PREFIX.length);
}

export const photoRoutes = {
  upload: route({
    summary: 'Store a JPEG, PNG or WebP photo. It is private to its sender until a record holds it',
    method: 'POST',
    path: '/photos',
    access: EVERY_ROLE,
    upload: true,
    response: uploadedPhotoSchema,
  }),
  download: route({
    summary: 'A photo as JPEG, for anyone who may see the record that holds it',
    method: 'GET',
    path: '/photos/:id',
    access: EVERY_ROLE,
    params: idParamsSchema,
    query: z.object({ size: photoSizeSchema.default('full') }),
  }),
};

export const photoErrors = {
  photo_unreadable: 400,
  photo_unavailable: 404,
  photo_too_large: 413,
  photo_unsupported: 415,
} as const;
