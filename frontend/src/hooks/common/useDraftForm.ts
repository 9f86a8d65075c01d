import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDraft } from './useDraft';

/** A form whose values are kept as a draft until it is cleared, so that leaving the screen loses nothing. */
export function useDraftForm<Values extends FieldValues, Checked extends FieldValues>(
  key: string,
  schema: z.ZodType<Checked, Values>,
  blank: Values,
): { form: UseFormReturn<Values, unknown, Checked>; hasDraft: boolean; clearDraft: () => void } {
  const [firstBlank] = useState(blank);
  const { draft, updateDraft, clearDraft } = useDraft(key, firstBlank);
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: draft as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ name, values }) => name && updateDraft(values) }),
    [subscribe, updateDraft],
  );
  return { form, hasDraft: draft !== firstBlank, clearDraft };
}
