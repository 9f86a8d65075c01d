import { isExpense, type Expense, type LogEntry, type OdometerEntry } from '@chageun/domain/contracts/log';
import { oldestFirst } from '@chageun/domain/rules/dated';

/** Both lists are oldest first. */
export interface CarEntries {
  expenses: readonly Expense[];
  readings: readonly OdometerEntry[];
}

export const NO_ENTRIES: CarEntries = { expenses: [], readings: [] };

/** The entries on show, by car. A car's lists keep their identity until one of its entries changes. */
export class CarIndex {
  cars: ReadonlyMap<string, CarEntries> = new Map();
  private readonly entries = new Map<string, LogEntry>();

  get(id: string): LogEntry | undefined {
    return this.entries.get(id);
  }

  update(ids: Iterable<string>, current: (id: string) => LogEntry | undefined): void {
    const arrivals = new Map<string, LogEntry[]>();
    for (const id of ids) {
      const [before, after] = [this.entries.get(id), current(id)];
      if (before === after) continue;
      for (const entry of [before, after]) {
        if (entry && !arrivals.has(entry.vehicleId)) arrivals.set(entry.vehicleId, []);
      }
      if (after) {
        this.entries.set(id, after);
        arrivals.get(after.vehicleId)?.push(after);
      } else {
        this.entries.delete(id);
      }
    }
    if (arrivals.size === 0) return;

    const cars = new Map(this.cars);
    for (const [vehicleId, arrived] of arrivals) {
      const { expenses, readings } = cars.get(vehicleId) ?? NO_ENTRIES;
      const all = [...expenses, ...readings]
        .filter((entry) => this.entries.get(entry.id) === entry)
        .concat(arrived);
      cars.set(vehicleId, {
        expenses: all.filter(isExpense).sort(oldestFirst),
        readings: all.filter((entry): entry is OdometerEntry => !isExpense(entry)).sort(oldestFirst),
      });
    }
    this.cars = cars;
  }
}
