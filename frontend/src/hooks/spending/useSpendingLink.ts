import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { spendingLinkSchema } from '../../forms/spendingLink';
import type { PeriodChoice } from '../../stores/logView';

interface SpendingLink extends Omit<z.infer<typeof spendingLinkSchema>, keyof PeriodChoice> {
  choice: PeriodChoice;
  choose: (choice: PeriodChoice) => void;
}

/** The address gives the first period, and the screen keeps its own from then on. */
export function useSpendingLink(): SpendingLink {
  const { unit, date, ...link } = spendingLinkSchema.parse(useLocalSearchParams());
  const [choice, choose] = useState<PeriodChoice>({ unit, date });
  return { ...link, choice, choose };
}
