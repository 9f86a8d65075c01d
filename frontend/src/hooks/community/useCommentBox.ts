import { addComment } from '../../data/community';
import { BLANK_MESSAGE, type MessageComposer, useComposer } from '../thread/useComposer';
import { type RulesGate, useRulesGate } from './useRulesGate';

export function useCommentBox(
  postId: string,
  onSent: () => void,
): { composer: MessageComposer; rules: RulesGate } {
  const rules = useRulesGate();
  const composer = useComposer({
    draftKey: `comment-on:${postId}`,
    blank: BLANK_MESSAGE,
    send: ({ id, body }) => addComment(postId, { id, body }).then(onSent),
  });
  return { rules, composer: { ...composer, send: () => rules.whenAccepted(composer.send) } };
}
