import type { Position } from '../contracts/shops.ts';

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** About 100 m: enough to find shops, and too coarse to name a home. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** In radians, clockwise from north. */
export function bearing(from: Position, to: Position): number {
  const [fromLat, toLat, east] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  return Math.atan2(
    Math.sin(east) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east),
  );
}

/** A flat map that stretches every direction alike, so that nearby places keep their order of distance. */
export function mercator({ lat, lng }: Position): [x: number, y: number] {
  return [radians(lng), Math.asinh(Math.tan(radians(lat)))];
}

export function middleOf(positions: readonly Position[]): Position {
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  return { lat: middle(positions.map(({ lat }) => lat)), lng: middle(positions.map(({ lng }) => lng)) };
}
