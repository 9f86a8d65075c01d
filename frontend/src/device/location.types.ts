import type { Position } from '@chageun/domain/contracts/shops';

/** `lost` means that permission was not the trouble: there was no fix in time. */
export type Whereabouts = Position | 'refused' | 'lost';

export interface Location {
  /** Asks for permission if it has not been given. The position is rounded to three decimals. */
  find(): Promise<Whereabouts>;
}
