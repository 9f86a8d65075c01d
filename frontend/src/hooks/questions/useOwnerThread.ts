import type { QuestionMessage } from '@chageun/domain/contracts/questions';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteQuestion, markHelpful, markQuestionRead, sendReply } from '../../data/questions';
import { confirm, toast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { BLANK_MESSAGE, type MessageComposer, useComposer } from '../thread/useComposer';
import { type Closing, useClosing } from './useClosing';
import { type LiveQuestion, useQuestion } from './useQuestion';

interface OwnerThreadState {
  query: LiveQuestion;
  composer: MessageComposer;
  closing: Closing;
  toggleHelpful: (answer: QuestionMessage) => void;
  remove: () => void;
}

export function useOwnerThread(id: string): OwnerThreadState {
  const { t } = useTranslation();
  const query = useQuestion(id);

  const { mutate: markRead } = useMutation({ mutationFn: markQuestionRead, networkMode: 'online', retry: 2 });
  const unreadAt = query.data?.unread ? query.data.updatedAt : null;
  useEffect(() => {
    if (unreadAt) markRead(id);
  }, [unreadAt, id, markRead]);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('questions.thread.deleteTitle'),
      message: t('questions.thread.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteQuestion(id);
    goBack('/advice');
    toast.success(t('questions.thread.deleted'));
  }

  return {
    query,
    composer: useComposer({
      draftKey: `follow-up:${id}`,
      blank: BLANK_MESSAGE,
      send: (message) => sendReply(id, message),
    }),
    closing: useClosing(id),
    toggleHelpful: (answer) => void markHelpful(id, answer.id, !answer.helpful).catch(toast.failure),
    remove: () => void remove().catch(toast.failure),
  };
}
