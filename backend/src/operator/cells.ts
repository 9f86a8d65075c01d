import type { Model } from '@chageun/domain/contracts/catalogue';
import { type BodyType, calendarDateSchema, type FuelType } from '@chageun/domain/contracts/common';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { readWholeNumber } from '@chageun/domain/rules/typed-number';
import { BadValue, type Cell } from './import-kind.ts';

interface Range {
  min: number;
  max: number;
}

// Statistics programs write 100000 as 1e+05.
const PLAIN_NUMBER = /^\d+(?:(?:\.\d+)?e\+?\d+)?$/i;
// Spreadsheets write 2021.0 and 1,598.00. Three zeros are left alone: 15.000 may be fifteen thousand.
const ZERO_DECIMALS = /[.,]00?$/;
const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const YEAR_FIRST = /^(\d{4})\s*[-./년]\s*(\d{1,2})\s*[-./월]\s*(\d{1,2})\s*[.일]?$|^(\d{4})(\d{2})(\d{2})$/;
const TIME_OF_DAY = /[T\s]\s*(?:오[전후]\s*)?\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[AP]M|\+09:?00)?$/i;

export function optional<Value>(cell: Cell<Value>): Cell<Value | null> {
  return { ...cell, isOptional: true };
}

export function text(maxLength: number = LIMITS.nameLength): Cell<string> {
  return {
    read(cell) {
      // macOS saves Hangul as separate jamo, which look the same and compare differently.
      const composed = cell.normalize('NFC');
      if (composed.length > maxLength) throw new BadValue(`is longer than ${maxLength} characters`);
      return composed;
    },
  };
}

export function wholeNumber(range: Range): Cell<number> {
  return {
    read(cell) {
      const value = PLAIN_NUMBER.test(cell) ? Number(cell) : readWholeNumber(cell.replace(ZERO_DECIMALS, ''));
      if (value === null || !Number.isInteger(value))
        throw new BadValue('is not a whole number, such as 98317 or 98,317');
      return within(range, value);
    },
  };
}

/** For figures under a thousand, where a comma can only be the decimal mark. */
export function decimal(range: Range): Cell<number> {
  return {
    read(cell) {
      const narrow = cell.normalize('NFKC');
      if (!DECIMAL.test(narrow)) throw new BadValue('is not a number, such as 77.4');
      return within(range, Number(narrow.replace(',', '.')));
    },
  };
}

function within({ min, max }: Range, value: number): number {
  if (value < min || value > max) throw new BadValue(`is not between ${min} and ${max}`);
  return value;
}

/** Gives `YYYY-MM-DD`. The year must come first, since 03/05/2026 is a different day in different countries. */
export const date: Cell<string> = {
  read(cell) {
    const parts = YEAR_FIRST.exec(cell.normalize('NFKC').replace(TIME_OF_DAY, ''))?.slice(1).filter(Boolean);
    if (!parts) throw new BadValue('is not a date written year first, such as 2026-03-05 or 2026. 3. 5.');
    const day = parts.map((part) => part.padStart(2, '0')).join('-');
    if (!calendarDateSchema.safeParse(day).success) throw new BadValue('is not a day in the calendar');
    return day;
  },
};

/** One of a few values, each with its other spellings, in any letter case. */
export function choice<Value extends string>(spellings: Record<Value, readonly string[]>): Cell<Value> {
  const values = Object.keys(spellings) as Value[];
  const bySpelling = new Map(
    values.flatMap((value) => [value, ...spellings[value]].map((spelling) => [spelling, value] as const)),
  );
  return {
    read(cell) {
      const value = bySpelling.get(cell) ?? bySpelling.get(cell.normalize('NFKC').toLowerCase());
      if (!value) throw new BadValue(`is not one of ${values.join(', ')}`);
      return value;
    },
  };
}

export const fuelType = choice<FuelType>({
  gasoline: ['petrol', '가솔린', '휘발유'],
  diesel: ['디젤', '경유'],
  lpg: ['lpi', '엘피지'],
  hybrid: ['hev', 'phev', '하이브리드'],
  electric: ['ev', '전기'],
});

const shape = choice<BodyType>({
  sedan: ['saloon', 'coupe', 'convertible', '세단', '승용', '승용차', '쿠페', '컨버터블', '스포츠카'],
  hatchback: ['hatch', 'wagon', 'estate', 'mini', 'city car', '해치백', '왜건', '경차', '경형', '박스카'],
  suv: ['crossover', 'cuv', 'pickup', '크로스오버', '픽업', '픽업트럭'],
  van: ['minivan', 'mpv', 'rv', 'truck', '밴', '미니밴', '승합', '승합차', '트럭', '화물', '화물차'],
});

const SIZE_CLASS =
  /^(?:(?:소형|준?[중대]형)차?|경형(?=.)|(?:sub)?compact|small|medium|large|(?:mid|full)[- ]?size)\s*/i;

/** The nearest of the shapes that the app draws. Lists that give only a size, such as 준중형, mean a sedan. */
export const bodyType: Cell<BodyType> = {
  read: (cell, models) => shape.read(cell.normalize('NFKC').replace(SIZE_CLASS, '') || 'sedan', models),
};

const answer = choice({
  yes: ['y', 'true', '1', 'o', '예'],
  no: ['n', 'false', '0', 'x', '아니오', '아니요'],
});

export const yesOrNo: Cell<boolean> = { read: (cell, models) => answer.read(cell, models) === 'yes' };

export const model: Cell<Model> = {
  read(cell, models) {
    const candidates = models.candidates(cell);
    if (candidates.length > 1) {
      throw new BadValue(`names several models; use a key: ${candidates.map(({ key }) => key).join(', ')}`);
    }
    if (!candidates[0]) throw new BadValue('is no key, name or alias in the catalogue; import models first');
    return candidates[0];
  },
};

/** Values separated by `|`, each kept once. */
export function listOf<Value>(item: Cell<Value>): Cell<Value[]> {
  return {
    read(cell, models) {
      const parts = cell.split('|').map((part) => part.trim());
      return [...new Set(parts.filter(Boolean).map((part) => item.read(part, models)))];
    },
  };
}
