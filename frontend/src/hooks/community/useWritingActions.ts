import type { Comment, Writing } from '@chageun/domain/contracts/community';
import type { FlagReason, WritingKind } from '@chageun/domain/contracts/moderation';
import { useTranslation } from 'react-i18next';
import { deleteWriting, markSolution } from '../../data/community';
import { flagWriting, setBlocked } from '../../data/moderation';
import { confirm, toast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { useUser } from '../common/useUser';

interface WritingActions {
  isOwn: boolean;
  remove: () => void;
  flag: (reason: FlagReason) => void;
  block: () => void;
}

export function toggleSolution({ id, postId, isSolution }: Comment): void {
  markSolution(postId, isSolution ? null : id).catch(toast.failure);
}

/** What a member can do about a post or a comment. */
export function useWritingActions(kind: WritingKind, { id, authorId, authorName }: Writing): WritingActions {
  const { t } = useTranslation();
  const name = authorName ?? '';

  function finish(message: string): void {
    toast.success(message);
    if (kind === 'post') goBack('/community');
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t(`community.${kind}.deleteTitle`),
      message: t(`community.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteWriting(kind, id);
    finish(t(`community.${kind}.deleted`));
  }

  async function block(): Promise<void> {
    const confirmed = await confirm({
      title: t('community.block.title', { name }),
      message: t('community.block.message'),
      confirmLabel: t('community.block.confirm'),
    });
    if (!confirmed || !authorId) return;
    await setBlocked(authorId, true);
    finish(t('community.block.done', { name }));
  }

  return {
    isOwn: useUser().id === authorId,
    remove: () => void remove().catch(toast.failure),
    flag: (reason) =>
      void flagWriting(kind, id, reason).then(() => toast.success(t('community.flag.sent')), toast.failure),
    block: () => void block().catch(toast.failure),
  };
}
