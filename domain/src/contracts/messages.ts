import { z } from 'zod';
import { idSchema, instantSchema, photoUrlsSchema, roleSchema, text } from './common.ts';

/** One message of a thread, whoever the two sides are. */
export const messageSchema = z.object({
  id: idSchema,
  /** Null once the author's account is deleted. */
  authorId: idSchema.nullable(),
  authorRole: roleSchema,
  body: z.string(),
  images: photoUrlsSchema,
  at: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Add fields with `.safeExtend`, which keeps the rule that a message has words or a photo. */
export const newMessageSchema = z
  .object({
    /** Made by the sender, so that sending again adds nothing. */
    id: idSchema.optional(),
    body: text().default(''),
    images: photoUrlsSchema.default([]),
  })
  .refine(({ body, images }) => body !== '' || images.length > 0, { path: ['body'], error: 'required' });
export type NewMessage = z.output<typeof newMessageSchema>;
