import type { Position, Shop } from '@chageun/domain/contracts/shops';
import type { ComponentType, ReactNode } from 'react';

export interface ShopPins {
  /** Pins are numbered in this order. */
  shops: readonly Shop[];
  /** Where the owner is. Null in a search by district. */
  origin: Position | null;
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

export interface StreetMapProps extends ShopPins {
  drawPin: (number: number, chosen: boolean) => ReactNode;
}

export interface StreetMap {
  /** Fills its parent. */
  View: ComponentType<StreetMapProps>;
}
