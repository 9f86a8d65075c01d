import { type Comment, commentDraftSchema } from '@chageun/domain/contracts/community';
import type { Control } from 'react-hook-form';
import { editComment } from '../../data/community';
import { toast } from '../../stores/feedback';
import { useDraftForm } from '../common/useDraftForm';

interface CommentEditModel {
  control: Control<{ body: string }>;
  save: () => void;
  isSaving: boolean;
}

export function useCommentEdit({ id, body }: Comment, onSaved: () => void): CommentEditModel {
  const { form, clearDraft } = useDraftForm(`comment:${id}`, commentDraftSchema, { body });
  const save = form.handleSubmit(async (changed) => {
    await editComment(id, changed);
    clearDraft();
    onSaved();
  });
  return {
    control: form.control,
    save: () => void save().catch(toast.failure),
    isSaving: form.formState.isSubmitting,
  };
}
