import { createHash } from 'node:crypto';

/** Repeatable random choices. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  between(low: number, high: number): number {
    const digest = createHash('sha1').update(`${this.seed}/${this.throws++}`).digest();
    return low + ((high - low) * digest.readUInt32BE()) / 2 ** 32;
  }

  whole(lowest: number, highest: number): number {
    return Math.floor(this.between(lowest, highest + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.whole(0, items.length - 1)] as Item;
  }

  /** One of several words separated by spaces, in which an underscore stands for a space. */
  word(words: string): string {
    return this.pick(words.trim().split(/\s+/)).replaceAll('_', ' ');
  }

  /** Replaces each # with a digit. */
  digits(pattern: string): string {
    return pattern.replace(/#/g, () => String(this.whole(0, 9)));
  }
}
