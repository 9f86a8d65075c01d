import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { acceptRules, hasAcceptedRules } from '../../data/moderation';
import { toast } from '../../stores/feedback';

export interface RulesGate {
  /** Does something at once if the rules are accepted, and otherwise shows them and does it on agreement. */
  whenAccepted: (next: () => void) => void;
  show: () => void;
  isOpen: boolean;
  close: () => void;
  /** Null when the rules are open only to be read. */
  accept: (() => void) | null;
  isAccepting: boolean;
}

export function useRulesGate(): RulesGate {
  const [shown, setShown] = useState<{ next?: () => void } | null>(null);
  const accepting = useMutation({
    mutationFn: acceptRules,
    onError: toast.failure,
    onSuccess: () => {
      setShown(null);
      shown?.next?.();
    },
  });
  return {
    whenAccepted: (next) =>
      void hasAcceptedRules().then((accepted) => (accepted ? next() : setShown({ next })), toast.failure),
    show: () => setShown({}),
    isOpen: shown !== null,
    close: () => setShown(null),
    accept: shown?.next ? () => accepting.mutate() : null,
    isAccepting: accepting.isPending,
  };
}
