import type { Post } from '@chageun/domain/contracts/community';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savePost } from '../../data/community';
import { offerPush } from '../../data/notifications';
import { blankPost, postFormSchema, type PostValues, valuesOfPost } from '../../forms/post';
import { confirm, toast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { useDraftForm } from '../common/useDraftForm';
import { type PhotoUploads, usePhotoUploads } from '../photos/usePhotoUploads';
import { type RulesGate, useRulesGate } from './useRulesGate';

interface PostEditorModel {
  control: Control<PostValues>;
  model: string | null;
  setModel: (model: string | null) => void;
  uploads: PhotoUploads;
  rules: RulesGate;
  send: () => void;
  isSending: boolean;
  /** Null while there is no draft. */
  discard: (() => void) | null;
}

export function usePostEditor(post: Post | undefined, startingModel: string | null): PostEditorModel {
  const { t } = useTranslation();
  const rules = useRulesGate();
  const { form, hasDraft, clearDraft } = useDraftForm(
    `post:${post?.id ?? 'new'}`,
    postFormSchema,
    post ? valuesOfPost(post) : blankPost(startingModel),
  );
  const { control, subscribe, setValue } = form;
  // Each wording has its own id: a retry repeats it, and a rewritten draft is never mistaken for a retry.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name && name !== 'id' && setValue('id', randomUUID()),
      }),
    [subscribe, setValue],
  );
  const { field: model } = useController({ control, name: 'model' });
  const { field: images } = useController({ control, name: 'images' });
  const uploads = usePhotoUploads({ urls: images.value, onChange: images.onChange });
  const sending = useMutation({
    mutationFn: ({ id, ...draft }: PostValues) => savePost(post?.id ?? id, draft, !post),
    onError: toast.failure,
    onSuccess: () => {
      clearDraft();
      toast.success(t(post ? 'community.editor.saved' : 'community.editor.published'));
      void offerPush();
    },
  });

  function send(values: PostValues): void {
    const leave = post ? goBack : router.replace;
    rules.whenAccepted(() =>
      sending.mutate(values, { onSuccess: () => leave(`/posts/${post?.id ?? values.id}`) }),
    );
  }

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('common.leave.title'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
    });
    if (!confirmed) return;
    clearDraft();
    goBack('/community');
  }

  return {
    control,
    model: model.value,
    setModel: model.onChange,
    uploads,
    rules,
    send: () => void form.handleSubmit(send)(),
    isSending: sending.isPending,
    discard: hasDraft ? () => void discard() : null,
  };
}
