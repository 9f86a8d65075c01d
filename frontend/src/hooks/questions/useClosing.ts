import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { closeQuestion } from '../../data/questions';
import { failureText } from '../../i18n/failureText';
import { useDraft } from '../common/useDraft';

export interface Closing {
  isAsking: boolean;
  begin: () => void;
  dismiss: () => void;
  resolution: string;
  setResolution: (resolution: string) => void;
  busy: boolean;
  problem: string | undefined;
  close: () => void;
}

export function useClosing(id: string): Closing {
  const [isAsking, setAsking] = useState(false);
  const { draft, updateDraft, clearDraft } = useDraft(`resolution:${id}`, { resolution: '' });
  const closing = useMutation({
    mutationFn: () => closeQuestion(id, draft.resolution),
    onSuccess() {
      setAsking(false);
      clearDraft();
    },
  });
  return {
    isAsking,
    begin: () => setAsking(true),
    dismiss: () => setAsking(false),
    resolution: draft.resolution,
    setResolution: (resolution) => updateDraft({ resolution }),
    busy: closing.isPending,
    problem: closing.error ? failureText(closing.error) : undefined,
    close: () => closing.mutate(),
  };
}
