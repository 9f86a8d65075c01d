import type { Clock } from '../../backend/src/common/clock.ts';

type Duration = Partial<Record<'days' | 'hours' | 'minutes' | 'seconds' | 'milliseconds', number>>;

/** Follows real time until it is set or advanced, and then stands still. */
export class MovableClock implements Clock {
  private stoppedAt: Date | null = null;

  now(): Date {
    return new Date(this.stoppedAt ?? Date.now());
  }

  set(instant: Date | string): void {
    this.stoppedAt = new Date(instant);
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0, milliseconds = 0 }: Duration): void {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    this.stoppedAt = new Date(this.now().getTime() + totalSeconds * 1000 + milliseconds);
  }

  reset(): void {
    this.stoppedAt = null;
  }
}
