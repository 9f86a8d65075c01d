import type { CarSpec, Model } from '../contracts/catalogue.ts';
import type { Locale } from '../contracts/common.ts';

export function carName(car: Pick<CarSpec, 'model' | 'modelEn'>, locale: Locale): string {
  return (locale === 'en' && car.modelEn) || car.model;
}

export function makerName(car: Pick<CarSpec, 'maker' | 'makerEn'>, locale: Locale): string {
  return (locale === 'en' && car.makerEn) || car.maker;
}

export function modelName(model: Pick<Model, 'name' | 'nameEn'>, locale: Locale): string {
  return (locale === 'en' && model.nameEn) || model.name;
}
