import type { SavedReply } from '@chageun/domain/contracts/question-queue';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteSavedReply, savedRepliesQuery, saveReply } from '../../data/questionQueue';
import { toast } from '../../stores/feedback';
import type { AnswerComposer } from './useEngineerThread';

interface SavedReplies {
  query: UseQueryResult<SavedReply[]>;
  /** Adds to what is written, and replaces none of it. */
  insert: (reply: SavedReply) => void;
  saving: boolean;
  saveDraft: () => void;
  remove: (reply: SavedReply) => void;
}

export function useSavedReplies({ draft, edit }: AnswerComposer): SavedReplies {
  const { t } = useTranslation();
  const { body, urgency, cause } = draft;
  const saving = useMutation({ mutationFn: saveReply, onError: toast.failure });
  const removing = useMutation({
    mutationFn: ({ id }: SavedReply) => deleteSavedReply(id),
    onSuccess: (_, reply) =>
      toast.info(t('questions.saved.removed'), {
        label: t('common.undo'),
        onPress: () => saving.mutate(reply),
      }),
    onError: toast.failure,
  });
  return {
    query: useQuery(savedRepliesQuery),
    insert: (reply) =>
      edit({
        body: `${body.trim()}\n${reply.body}`.trim(),
        urgency: urgency ?? reply.urgency,
        cause: cause || reply.cause,
      }),
    saving: saving.isPending,
    saveDraft: () => saving.mutate({ body, urgency, cause }),
    remove: removing.mutate,
  };
}
