import type { Model } from '@chageun/domain/contracts/catalogue';
import { makerName, modelName } from '@chageun/domain/rules/car-names';
import { ModelMatcher } from '@chageun/domain/rules/model-match';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { modelsQuery } from '../../data/vehicles';
import { useLocale } from '../../i18n';

// Every row of a list names a model, and they share one index of the catalogue.
const matchers = new WeakMap<Model[], ModelMatcher>();

export function useModels(): UseQueryResult<Model[]> {
  return useQuery(modelsQuery);
}

export function matcherOf(models: Model[]): ModelMatcher {
  const matcher = matchers.get(models) ?? new ModelMatcher(models);
  matchers.set(models, matcher);
  return matcher;
}

/** Writes a listed model as maker and name in the reader's language, and any other as it was typed. */
export function useModelWording(): (typed: string) => string {
  const locale = useLocale();
  const { data: models } = useModels();
  return (typed) => {
    const listed = models && matcherOf(models).match(typed);
    return listed ? `${makerName(listed, locale)} ${modelName(listed, locale)}` : typed.trim();
  };
}
