import { commentDraftSchema } from '@chageun/domain/contracts/community';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { addComment } from '../../data/community';
import { toast } from '../../stores/feedback';
import { useDraft } from '../common/useDraft';
import { type RulesGate, useRulesGate } from './useRulesGate';

interface CommentBoxModel {
  typed: string;
  setTyped: (typed: string) => void;
  rules: RulesGate;
  canSend: boolean;
  isSending: boolean;
  send: () => void;
}

export function useCommentBox(postId: string, onSent: () => void): CommentBoxModel {
  const rules = useRulesGate();
  const { draft, updateDraft, clearDraft } = useDraft(`comment:${postId}`, { id: '', body: '' });
  const sending = useMutation({
    mutationFn: () => addComment(postId, draft),
    onError: toast.failure,
    onSuccess: () => {
      clearDraft();
      onSent();
    },
  });
  return {
    typed: draft.body,
    // An emptied box starts another comment, so it gets another id.
    setTyped: (body) => updateDraft({ body, id: draft.body ? draft.id : randomUUID() }),
    rules,
    canSend: !sending.isPending && commentDraftSchema.safeParse(draft).success,
    isSending: sending.isPending,
    send: () => rules.whenAccepted(() => sending.mutate()),
  };
}
