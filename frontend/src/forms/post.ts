import { idSchema } from '@chageun/domain/contracts/common';
import { type Post, postDraftSchema } from '@chageun/domain/contracts/community';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

export const postFormSchema = postDraftSchema.required().extend({ id: idSchema });
export type PostValues = z.infer<typeof postFormSchema>;

export function blankPost(model: string | null): PostValues {
  return { id: randomUUID(), title: '', body: '', model, images: [] };
}

export function valuesOfPost({ id, title, body, modelKey, model, images }: Post): PostValues {
  return { id, title, body, model: modelKey ?? model, images };
}
