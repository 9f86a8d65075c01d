import type { NewReply, Question } from '@chageun/domain/contracts/questions';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { setClaim } from '../../data/questionQueue';
import { sendReply } from '../../data/questions';
import { toast } from '../../stores/feedback';
import { useUser } from '../common/useUser';
import { type Closing, useClosing } from '../questions/useClosing';
import { type LiveQuestion, useQuestion } from '../questions/useQuestion';
import { BLANK_MESSAGE, type MessageComposer, useComposer } from '../thread/useComposer';

export type AnswerComposer = MessageComposer<NewReply>;

interface EngineerThreadState {
  query: LiveQuestion;
  composer: AnswerComposer;
  closing: Closing;
  isMine: boolean;
  colleaguesClaim: Question['claim'];
  claiming: boolean;
  setHeld: (held: boolean) => void;
}

const BLANK_ANSWER: NewReply = { ...BLANK_MESSAGE, urgency: null, cause: '', serviceItemIds: [] };
const RENEW_CLAIM_MS = 60_000;

export function useEngineerThread(id: string): EngineerThreadState {
  const user = useUser();
  const query = useQuestion(id);
  const claim = query.data?.claim ?? null;
  const isMine = claim?.engineerId === user.id;
  const claiming = useMutation({ mutationFn: (held: boolean) => setClaim(id, held), onError: toast.failure });
  const composer = useComposer({
    draftKey: `answer:${id}`,
    blank: BLANK_ANSWER,
    send: (answer) => sendReply(id, answer),
  });

  // Writing claims the question and keeps the claim alive. If a colleague was quicker, the next poll says so.
  const claimedAt = useRef(0);
  const edit: AnswerComposer['edit'] = (change) => {
    composer.edit(change);
    if (Date.now() - claimedAt.current < RENEW_CLAIM_MS) return;
    claimedAt.current = Date.now();
    setClaim(id, true).catch(() => query.refetch());
  };

  return {
    query,
    isMine,
    composer: { ...composer, edit },
    closing: useClosing(id),
    colleaguesClaim: isMine ? null : claim,
    claiming: claiming.isPending,
    setHeld(held) {
      claimedAt.current = 0;
      claiming.mutate(held);
    },
  };
}
