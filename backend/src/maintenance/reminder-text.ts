import type { Locale } from '@chageun/domain/contracts/common';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import type { DueStatus } from '@chageun/domain/rules/due';
import { serviceItemName } from '@chageun/domain/rules/service-match';

const MOST_NAMED = 3;

const WORDS = {
  ko: {
    others: (count: number) => ` 외 ${count}개`,
    due: (items: string) => `${items} 정비 시기가 됐어요.`,
    unrecorded: (items: string) => `${items} 정비 기록이 없어요. 차를 등록한 때부터 세면 점검할 때가 됐어요.`,
  },
  en: {
    others: (count: number) => ` and ${count} more`,
    due: (items: string) => `Time for ${items}.`,
    unrecorded: (items: string) =>
      `No record of ${items}: counted from the starting reading, a check is due.`,
  },
};

/** One message for all of a car's newly due items. It says so when an item has no record behind it. */
export function reminderText(vehicle: Vehicle, statuses: readonly DueStatus[], locale: Locale): string {
  const words = WORDS[locale];
  const sentences = (['due', 'unrecorded'] as const).flatMap((kind) => {
    const names = statuses
      .filter(({ state }) => kind === (state === 'noRecord' ? 'unrecorded' : 'due'))
      .map(({ item }) => serviceItemName(item, locale));
    const others = names.length > MOST_NAMED ? words.others(names.length - MOST_NAMED) : '';
    return names.length > 0 ? words[kind](names.slice(0, MOST_NAMED).join(', ') + others) : [];
  });
  return `${carName(vehicle, locale)} · ${sentences.join(' ')}`;
}
