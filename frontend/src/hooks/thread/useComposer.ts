import type { NewMessage } from '@chageun/domain/contracts/messages';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { failureText } from '../../i18n/failureText';
import { useDraft } from '../common/useDraft';
import { type PhotoUploads, usePhotoUploads } from '../photos/usePhotoUploads';

export const BLANK_MESSAGE: NewMessage = { body: '', images: [] };

interface Options<Draft> {
  draftKey: string;
  blank: Draft;
  /** Resolves once the message is stored. */
  send: (message: Draft) => Promise<unknown>;
}

export interface MessageComposer<Draft extends NewMessage = NewMessage> {
  draft: Draft;
  edit: (change: Partial<Draft> | Partial<NewMessage>) => void;
  uploads: PhotoUploads;
  canSend: boolean;
  sending: boolean;
  /** Why the message has not gone, in words. */
  problem: string | null;
  send: () => void;
}

/** A message being written. It survives a restart and a failed send, and sending it twice stores it once. */
export function useComposer<Draft extends NewMessage>({
  draftKey,
  blank,
  send,
}: Options<Draft>): MessageComposer<Draft> {
  const { t } = useTranslation();
  const { draft, updateDraft, clearDraft } = useDraft(draftKey, blank);
  // Each wording has its own id: a retry repeats it, and a correction is never mistaken for a retry.
  const revise: MessageComposer<Draft>['edit'] = (change) =>
    updateDraft({ ...change, id: randomUUID() } as Partial<Draft>);
  const uploads = usePhotoUploads({ urls: draft.images, onChange: (images) => revise({ images }) });
  const sending = useMutation({
    mutationFn: (message: Draft) => send(message),
    onSuccess(_, sent) {
      const typedMeanwhile = draft.body.replace(sent.body, '').trimStart();
      clearDraft();
      if (typedMeanwhile) revise({ body: typedMeanwhile });
    },
  });

  const hasContent = draft.body.trim() !== '' || draft.images.length > 0;
  const canSend = hasContent && !uploads.isUploading && !uploads.hasFailed && !sending.isPending;
  return {
    draft,
    uploads,
    canSend,
    edit: revise,
    sending: sending.isPending,
    problem: uploads.hasFailed ? t('thread.photosNotSent') : sending.error && failureText(sending.error),
    send: () => {
      if (canSend) sending.mutate(draft);
    },
  };
}
