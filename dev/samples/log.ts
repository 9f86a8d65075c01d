import { randomUUID } from 'node:crypto';
import { logRoutes, type ExpenseDraft } from '@chageun/domain/contracts/log';
import { vehicleRoutes, type Vehicle } from '@chageun/domain/contracts/vehicles';
import dayjs, { type Dayjs } from 'dayjs';
import { ServiceItemsService } from '../../backend/src/maintenance/service-items.service.ts';
import type { SampleContext } from './context.ts';

type Purchase = Omit<ExpenseDraft, 'vehicleId' | 'date'> & { serviceKeys?: string[] };

interface Habits {
  kmADay: number;
  daysBetweenFills: number;
  /** What the `fill`th fill-up buys after `km` of driving. `winter` runs from 0 in July to 1 in January. */
  fill: (km: number, fill: number, winter: number) => Purchase;
  insuranceKrw: number;
  halfYearTaxKrw: number;
  /** By how many days ago it was done. */
  work: Record<number, Purchase>;
}

/** Varies between -1 and 1 with no visible pattern, and the same on every run. */
function wobble(step: number): number {
  return Math.sin(step * step * 12.9898);
}

function inTurn<Choice>(choices: [Choice, ...Choice[]], step: number): Choice {
  return choices[step % choices.length] ?? choices[0];
}

function service(amountKrw: number, ...serviceKeys: string[]): Purchase {
  return { category: 'maintenance', merchant: '한결모터스', amountKrw, serviceKeys };
}

const PETROL: Habits = {
  kmADay: 44.7,
  daysBetweenFills: 10,
  fill: (km, fill, winter) => {
    const price = Math.round(1_690 + 55 * Math.sin(fill / 7) + 15 * wobble(fill));
    const amountKrw =
      Math.round(((km / (14.6 - 1.5 * winter + 0.5 * wobble(fill + 3))) * price) / 1_000) * 1_000;
    const merchant = inTurn(
      ['늘봄주유소', '늘봄주유소', '새솔셀프주유소', '늘봄주유소', '가람휴게소 주유소'],
      fill,
    );
    return { category: 'fuel', merchant, amountKrw, quantity: amountKrw / price };
  },
  insuranceKrw: 684_300,
  halfYearTaxKrw: 130_860,
  work: {
    425: service(72_000, 'engine-oil'),
    388: service(60_000, 'brake-fluid'),
    300: {
      ...service(148_000, 'battery'),
      category: 'repair',
      merchant: '바른배터리',
      note: '아침에 시동이 안 걸려서 교체',
    },
    208: service(96_000, 'engine-oil', 'cabin-filter'),
    131: { category: 'repair', merchant: '둥근타이어', amountKrw: 15_000, note: '조수석 뒤 타이어 펑크' },
    96: service(98_000, 'front-pads'),
    27: service(58_000, 'wipers', 'tyre-rotation'),
  },
};

const ELECTRIC: Habits = {
  kmADay: 29.7,
  daysBetweenFills: 7,
  fill: (km, fill, winter) => {
    const quantity = Number((km / (6.1 - 1.5 * winter + 0.3 * wobble(fill))).toFixed(2));
    const [merchant, price] = fill % 4 === 0 ? ['푸른전기 급속충전소', 347.2] : ['아파트 완속충전기', 255];
    return { category: 'charging', merchant, amountKrw: Math.round(quantity * price), quantity };
  },
  insuranceKrw: 892_500,
  halfYearTaxKrw: 65_000,
  work: {
    310: service(25_000, 'tyre-rotation'),
    172: service(72_000, 'cabin-filter', 'wipers'),
    58: service(85_000, 'tyre-rotation', 'alignment'),
  },
};

function errands(day: number, date: Dayjs, habits: Habits): Purchase[] {
  const chance = wobble(day + habits.daysBetweenFills);
  const due: (Purchase | false)[] = [
    chance > 0.95 && {
      category: 'parking',
      merchant: inTurn(['나래 공영주차장', '온누리타워 주차장'], day),
      amountKrw: inTurn([4_000, 12_000, 6_500, 9_000, 15_000], day),
    },
    chance < -0.99 && {
      category: 'toll',
      merchant: '가람요금소',
      amountKrw: inTurn([4_800, 9_600, 12_300], day),
    },
    day % 29 === habits.daysBetweenFills && {
      category: 'wash',
      merchant: '맑은세차',
      amountKrw: inTurn([10_000, 20_000], day),
    },
    day % 365 === 40 && {
      category: 'insurance',
      merchant: '든든손해보험',
      amountKrw: habits.insuranceKrw,
      note: '1년 갱신',
    },
    date.date() === 18 &&
      date.month() % 6 === 5 && { category: 'tax', merchant: '자동차세', amountKrw: habits.halfYearTaxKrw },
  ];
  return due.filter((errand) => errand !== false);
}

function history(car: Vehicle, today: Dayjs): (Purchase & { date: string })[] {
  const habits = car.fuelType === 'electric' ? ELECTRIC : PETROL;
  const days = today.diff(car.startOdometerDate, 'day');
  const kmOn = (day: number): number =>
    Math.round(car.startOdometerKm + habits.kmADay * (day + 3 * Math.sin(day / 13)));
  return Array.from({ length: days }, (_, index) => index + 1).flatMap((day) => {
    const date = dayjs(car.startOdometerDate).add(day, 'day');
    const purchases = errands(day, date, habits);
    const odometerKm = kmOn(day);
    const work = habits.work[days - day];
    if (work) purchases.push({ ...work, odometerKm });
    // Counted back from today, so that this week and this month are never empty.
    if ((days - day) % habits.daysBetweenFills === 0) {
      const winter = (1 + Math.cos((date.month() * Math.PI) / 6)) / 2;
      const driven = odometerKm - kmOn(day - habits.daysBetweenFills);
      purchases.push({
        ...habits.fill(driven, Math.floor(day / habits.daysBetweenFills), winter),
        odometerKm,
      });
    }
    return purchases.map((purchase) => ({ ...purchase, date: date.format('YYYY-MM-DD') }));
  });
}

/** Invents each sample car's spending from its starting reading to today. */
export async function load({ app, owner, now }: Pick<SampleContext, 'app' | 'owner' | 'now'>): Promise<void> {
  for (const car of (await owner.call(vehicleRoutes.list)).items) {
    const guide = await app.get(ServiceItemsService).forVehicle(car);
    for (const { serviceKeys = [], ...purchase } of history(car, dayjs(now))) {
      const serviceItemIds = guide.filter(({ key }) => serviceKeys.includes(key)).map(({ id }) => id);
      await owner.call(logRoutes.putExpense, {
        params: { id: randomUUID() },
        body: { ...purchase, serviceItemIds, vehicleId: car.id, editedAt: now.toISOString() },
      });
    }
  }
}
