import type { Post } from '@chageun/domain/contracts/community';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savePost } from '../../data/community';
import { offerPush } from '../../data/notifications';
import { blankPost, postFormSchema, type PostValues, valuesOfPost } from '../../forms/post';
import { toast } from '../../stores/feedback';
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
}

export function usePostEditor(post: Post | undefined, startingModel: string | null): PostEditorModel {
  const { t } = useTranslation();
  const rules = useRulesGate();
  const { form, clearDraft } = useDraftForm(
    `post:${post?.id ?? 'new'}`,
    postFormSchema,
    post ? valuesOfPost(post) : blankPost(startingModel),
  );
  const { control } = form;
  const { field: model } = useController({ control, name: 'model' });
  const { field: images } = useController({ control, name: 'images' });
  const uploads = usePhotoUploads({ urls: images.value, onChange: images.onChange });
  const sending = useMutation({
    mutationFn: ({ id, ...draft }: PostValues) => savePost(id, draft, !post),
    onError: toast.failure,
    onSuccess: () => {
      clearDraft();
      toast.success(t(post ? 'community.editor.saved' : 'community.editor.published'));
      void offerPush();
    },
  });

  function send(values: PostValues): void {
    const leave = post ? goBack : router.replace;
    rules.whenAccepted(() => sending.mutate(values, { onSuccess: () => leave(`/posts/${values.id}`) }));
  }

  return {
    control,
    model: model.value,
    setModel: model.onChange,
    uploads,
    rules,
    send: () => void form.handleSubmit(send)(),
    isSending: sending.isPending,
  };
}
