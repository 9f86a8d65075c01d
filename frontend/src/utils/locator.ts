import type { Position } from '@chageun/domain/contracts/shops';
import { bearing, distanceKm } from '@chageun/domain/rules/geography';

const RING_STEPS_KM = [0.2, 0.5, 1, 2, 5, 10, 20, 50, 100];
const RING_SPACING = 42;
const SMALLEST_REACH_KM = 0.5;

/** Distances are in points from the middle of the frame, with north up. */
export interface LocatorPlan {
  /** Null for a place outside the frame. */
  pointOf: (place: Position) => { x: number; y: number } | null;
  rings: { km: number; radius: number }[];
}

/** Zooms in as far as keeps every place `margin` inside the frame. */
export function planLocator(
  centre: Position,
  places: readonly Position[],
  frame: { width: number; height: number; margin: number },
): LocatorPlan {
  const offsetKm = (place: Position): { x: number; y: number } => {
    const [km, angle] = [distanceKm(centre, place), bearing(centre, place)];
    return { x: km * Math.sin(angle), y: -km * Math.cos(angle) };
  };
  const reachKm = (axis: 'x' | 'y'): number =>
    Math.max(SMALLEST_REACH_KM, ...places.map((place) => Math.abs(offsetKm(place)[axis])));
  const perKm = Math.min(
    (frame.width / 2 - frame.margin) / reachKm('x'),
    (frame.height / 2 - frame.margin) / reachKm('y'),
  );
  const stepKm = RING_STEPS_KM.find((km) => km * perKm >= RING_SPACING) ?? Math.ceil(RING_SPACING / perKm);
  return {
    pointOf(place) {
      const [x, y] = [offsetKm(place).x * perKm, offsetKm(place).y * perKm];
      const fits =
        2 * Math.abs(x) + frame.margin < frame.width && 2 * Math.abs(y) + frame.margin < frame.height;
      return fits ? { x, y } : null;
    },
    rings: Array.from({ length: Math.floor(frame.width / 2 / (stepKm * perKm)) }, (_, ring) => {
      const km = (ring + 1) * stepKm;
      return { km, radius: km * perKm };
    }),
  };
}
