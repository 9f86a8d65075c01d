import { parseIdentifier, readablePhone, type IdentifierKind } from '@chageun/domain/rules/identifier';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { requestCode, signInMethodsQuery, signInWithCode } from '../../data/auth';
import {
  codeForm,
  identifierForm,
  isWholeCode,
  type AcceptedIdentifier,
  type IdentifierValues,
} from '../../forms/signIn';
import { failureText } from '../../i18n/failureText';
import { useCountdown } from './useCountdown';

export interface CodeFlow {
  accepted: AcceptedIdentifier;
  identifierControl: Control<IdentifierValues>;
  codeControl: Control<{ code: string }>;
  /** Where the code went, as people write it. Null until one is sent. */
  sentTo: string | null;
  secondsToResend: number;
  sending: boolean;
  checking: boolean;
  send: () => void;
  check: () => void;
  /** Checks a code as soon as it is whole, whether typed, pasted or filled in by the phone. */
  codeTyped: (typed: string) => void;
  startOver: () => void;
}

/** Sends a one-time code and hands it to `redeem`, which by default signs in. */
export function useCodeFlow(
  redeem: (identifier: string, code: string) => Promise<void> = signInWithCode,
  only?: IdentifierKind,
): CodeFlow {
  const smsOffered = useQuery(signInMethodsQuery).data?.sms ?? true;
  const accepted = only ?? (smsOffered ? 'either' : 'email');
  const identifierStep = useForm({
    resolver: zodResolver(identifierForm(accepted)),
    defaultValues: { identifier: '' },
  });
  const codeStep = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const countdown = useCountdown();

  const sending = useMutation({
    mutationFn: requestCode,
    onSuccess: (waitSeconds, typed) => {
      const identifier = parseIdentifier(typed);
      setSentTo(
        identifier?.kind === 'phone' ? readablePhone(identifier.value) : (identifier?.value ?? typed),
      );
      codeStep.reset();
      countdown.start(waitSeconds);
    },
    onError: (failure) => {
      const error = { message: failureText(failure) };
      if (sentTo) codeStep.setError('code', error);
      else identifierStep.setError('identifier', error);
    },
  });
  const checking = useMutation({
    mutationFn: (code: string) => redeem(identifierStep.getValues('identifier'), code),
    onError: (failure) => codeStep.setError('code', { message: failureText(failure) }, { shouldFocus: true }),
  });
  const check = (): void => {
    if (!checking.isPending) void codeStep.handleSubmit(({ code }) => checking.mutate(code))();
  };

  return {
    accepted,
    identifierControl: identifierStep.control,
    codeControl: codeStep.control,
    sentTo,
    secondsToResend: countdown.secondsLeft,
    sending: sending.isPending,
    checking: checking.isPending,
    send: () => {
      if (!sending.isPending)
        void identifierStep.handleSubmit(({ identifier }) => sending.mutate(identifier))();
    },
    check,
    codeTyped: (typed) => {
      if (isWholeCode(typed)) check();
    },
    startOver: () => setSentTo(null),
  };
}
