import type { DangerSign } from '@chageun/domain/contracts/symptoms';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { dangerSignsIn } from '@chageun/domain/rules/safety';
import { promptsFor, type SymptomPrompts } from '@chageun/domain/rules/symptom-prompts';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerPush } from '../../data/notifications';
import { askQuestion, previewQuery, type QuestionPreview } from '../../data/questions';
import {
  asPrompted,
  BLANK_QUESTION,
  checkQuestion,
  QUESTION_DRAFT_KEY,
  type QuestionDraft,
} from '../../forms/question';
import { failureText } from '../../i18n/failureText';
import { confirm } from '../../stores/feedback';
import { useDraft } from '../common/useDraft';
import { type PhotoUploads, usePhotoUploads } from '../photos/usePhotoUploads';

export interface AskFormState {
  draft: QuestionDraft;
  edit: (change: Partial<QuestionDraft>) => void;
  prompts: SymptomPrompts;
  dangerSigns: DangerSign[];
  preview: UseQueryResult<QuestionPreview>;
  uploads: PhotoUploads;
  errors: { category?: string; body?: string };
  /** Why the question has not gone. It stands by the button, since a faulty field may be out of view. */
  problem: string | undefined;
  sending: boolean;
  send: () => void;
  startOver: () => void;
}

export function useAskForm(vehicle: Vehicle): AskFormState {
  const { t } = useTranslation();
  const { draft: saved, updateDraft, clearDraft } = useDraft(QUESTION_DRAFT_KEY, BLANK_QUESTION);
  const [tried, setTried] = useState(false);
  const prompts = promptsFor(saved.category, vehicle.fuelType);
  const draft = asPrompted({ ...saved, vehicleId: vehicle.id }, prompts);
  // Each wording has its own id: a retry repeats it, and a correction is never mistaken for a retry.
  const edit: AskFormState['edit'] = (change) =>
    updateDraft({ vehicleId: vehicle.id, ...change, id: randomUUID() });
  const uploads = usePhotoUploads({ urls: draft.images, onChange: (images) => edit({ images }) });
  const asking = useMutation({ mutationFn: askQuestion, onSuccess: clearDraft });

  const { request, faultyFields } = checkQuestion(draft);
  const isFaulty = (field: keyof QuestionDraft): boolean => tried && faultyFields.includes(field);
  const errors = {
    category: isFaulty('category') ? t('questions.ask.chooseCategory') : undefined,
    body: isFaulty('body') ? t('questions.ask.describe') : undefined,
  };

  function problem(): string | undefined {
    if (errors.category ?? errors.body) return t('questions.ask.incomplete');
    if (uploads.hasFailed) return t('thread.photosNotSent');
    return asking.error ? failureText(asking.error) : undefined;
  }

  function send(): void {
    setTried(!request);
    if (!request || uploads.hasFailed) return;
    asking.mutate(request, {
      onSuccess({ id }) {
        router.replace({ pathname: '/questions/[id]', params: { id } });
        void offerPush();
      },
    });
  }

  async function startOver(): Promise<void> {
    if (
      !(await confirm({
        title: t('common.leave.title'),
        confirmLabel: t('questions.ask.startOver'),
        destructive: true,
      }))
    )
      return;
    uploads.unsent.forEach(uploads.abandon);
    clearDraft();
    setTried(false);
    asking.reset();
  }

  return {
    draft,
    edit,
    prompts,
    uploads,
    errors,
    send,
    dangerSigns: dangerSignsIn(draft.body, draft.lamps),
    preview: useQuery(previewQuery(vehicle.id)),
    problem: problem(),
    sending: asking.isPending,
    startOver: () => void startOver(),
  };
}
