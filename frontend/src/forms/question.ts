import { type NewQuestion, newQuestionSchema } from '@chageun/domain/contracts/questions';
import type { QuestionCategory } from '@chageun/domain/contracts/symptoms';
import type { SymptomPrompts } from '@chageun/domain/rules/symptom-prompts';

export type QuestionDraft = Omit<NewQuestion, 'category'> & { category: QuestionCategory | null };

export const QUESTION_DRAFT_KEY = 'question';

export const BLANK_QUESTION: QuestionDraft = {
  vehicleId: '',
  category: null,
  body: '',
  images: [],
  occasions: [],
  onset: null,
  lamps: [],
  includeHistory: true,
};

/** A choice made under another category or car is remembered, but neither shown nor sent. */
export function asPrompted(draft: QuestionDraft, prompts: SymptomPrompts): QuestionDraft {
  return {
    ...draft,
    occasions: prompts.occasions.filter((occasion) => draft.occasions.includes(occasion)),
    lamps: prompts.lamps.filter((lamp) => draft.lamps.includes(lamp)),
  };
}

export function checkQuestion(draft: QuestionDraft): { request?: NewQuestion; faultyFields: unknown[] } {
  const { data, error } = newQuestionSchema.safeParse(draft);
  return { request: data, faultyFields: error?.issues.map(({ path }) => path[0]) ?? [] };
}
