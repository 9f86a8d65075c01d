import { disassemble, getChoseong } from 'es-hangul';
import type { Model } from '../contracts/catalogue.ts';

/** Case, spaces and punctuation do not tell models apart. A plus does: 레이 and 레이+ may both be listed. */
function bare(name: string, form = 'NFKC'): string {
  return name
    .normalize(form)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+]/gu, '');
}

function namesOf(model: Model): string[] {
  return [model.name, ...(model.nameEn ? [model.nameEn] : []), ...model.aliases];
}

function makersOf(model: Model): string[] {
  return [model.maker, ...(model.makerEn ? [model.makerEn] : [])];
}

/** Decides what "the same model" means: a whole key, name or alias, with or without the maker before it. */
export class ModelMatcher {
  private readonly byKey = new Map<string, Model>();
  private readonly byName = new Map<string, Set<Model>>();

  constructor(models: readonly Model[]) {
    for (const model of models) {
      this.byKey.set(model.key, model);
      for (const maker of ['', ...makersOf(model)]) {
        for (const name of [model.key, ...namesOf(model)]) {
          const spelling = bare(maker + name);
          this.byName.set(spelling, (this.byName.get(spelling) ?? new Set<Model>()).add(model));
        }
      }
    }
  }

  /** Every model that goes by the name. There are several only when the catalogue repeats a name. */
  candidates(name: string, maker = ''): Model[] {
    const keyed = this.byKey.get(name);
    if (keyed) return [keyed];
    return [...(this.byName.get(bare(maker + name)) ?? this.byName.get(bare(name)) ?? [])];
  }

  match(name: string, maker = ''): Model | null {
    const [model, another] = this.candidates(name, maker);
    return model && !another ? model : null;
  }
}

/** For a picker, where part of a name is enough: half a syllable (아반ㄸ) and initials (ㅇㅂㄸ) find 아반떼. */
export function searchModels(models: readonly Model[], typed: string): Model[] {
  const words = typed.split(/\s+/).map(spelledOut).filter(Boolean);
  if (words.length === 0) return [...models];
  return models.filter((model) => {
    const names = [
      ...namesOf(model),
      `${model.maker}${model.name}`,
      `${model.makerEn ?? ''}${model.nameEn ?? ''}`,
    ];
    const spellings = [...names, getChoseong(model.name)].map(spelledOut);
    return words.every((word) => spellings.some((spelling) => spelling.includes(word)));
  });
}

function spelledOut(name: string): string {
  // NFKC would turn a lone letter into another character.
  return disassemble(bare(name, 'NFC'));
}
