import type { Reading } from '@chageun/domain/rules/odometer';
import { formatDate } from '../dates';
import { roundScale, tickLabel } from '../plotScale';

interface Dot {
  x: number;
  y: number;
  /** Lower than the reading before it. */
  fell: boolean;
}

export interface MileageLine {
  /** SVG path data. */
  line: string;
  area: string;
  /** The latest reading and every decrease. */
  dots: Dot[];
  ticks: { y: number; label: string }[];
  left: number;
  firstDay: string;
  lastDay: string;
}

const MARGIN = { top: 8, right: 6, bottom: 8, left: 38 };
const SMALLEST_STEP_KM = 1_000;

/** Lays out the mileage chart for the screen and the PDF alike. Null when one reading is all there is. */
export function mileageLine(readings: readonly Reading[], width: number, height: number): MileageLine | null {
  const [first] = readings;
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;

  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, height - MARGIN.bottom];
  const km = roundScale(
    readings.map((reading) => reading.km),
    bottom,
    MARGIN.top,
    SMALLEST_STEP_KM,
  );
  const sinceFirst = (date: string): number => Date.parse(date) - Date.parse(first.date);
  const span = sinceFirst(last.date);
  const points = readings.map((reading, index) => ({
    x: left + (right - left) * (span > 0 ? sinceFirst(reading.date) / span : index / (readings.length - 1)),
    y: km.at(reading.km),
    fell: reading.km < (readings[index - 1]?.km ?? 0),
  }));
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return {
    line,
    area: `${line}V${bottom}H${left}Z`,
    dots: points.filter((point) => point.fell || point === points.at(-1)),
    ticks: km.ticks.map((tick) => ({ y: km.at(tick), label: tickLabel(tick) })),
    left,
    firstDay: formatDate(first.date, 'numeric'),
    lastDay: formatDate(last.date, 'numeric'),
  };
}
