import type {Language} from '../../i18n/messages';
import {removeDuplicates} from '../../utils/collections';
import {formatDecimal} from '../../utils/decimal';
import type {Tone} from '../display/tones';

/** `bar` and `line` are scaled integers. */
export interface ChartPoint {
  x: number;
  axisLabel: string;
  bar?: number;
  barTone?: Tone;
  line?: number;
}

export interface ChartLayout {
  padding: {left: number; right: number; top: number; bottom: number};
  domain: {x: [number, number]; y: [number, number]};
  yTicks: number[];
  labelledPoints: ChartPoint[];
}

/** Each suffix, with the power of ten that it stands for. */
const MAGNITUDES: Record<Language, [suffix: string, exponent: number][]> = {
  en: [
    ['bn', 9],
    ['M', 6],
    ['k', 3],
  ],
  zh: [
    ['亿', 8],
    ['万', 4],
  ],
};
const MAX_STEP_COUNT = 4;
const TICK_CHARACTER_WIDTH = 8;

/** Abbreviates `value`, an integer with `scale` decimals, without rounding: 15,000 is 15k or 1.5万. */
export function formatAxisValue(
  value: number,
  scale: number,
  language: Language,
): string {
  const [suffix, exponent] = MAGNITUDES[language].find(
    ([, power]) => Math.abs(value) >= 10 ** (scale + power),
  ) ?? ['', 0];
  return formatDecimal(value, scale + exponent, {isGrouped: true}) + suffix;
}

/** Returns at least two round, evenly spaced integers that enclose `values`. */
export function calculateTicks(values: number[]): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = maximum - minimum || Math.abs(maximum);
  const minimumStep = Math.max(1, span / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const stepCount = Math.max(1, Math.ceil(maximum / step) - firstIndex);
  return Array.from(
    {length: stepCount + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

export function findNearestIndex(points: ChartPoint[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** `points` must not be empty, and must ascend in `x`. Bars stand 1 apart and start at 0. */
export function calculateChartLayout(
  points: ChartPoint[],
  formatTick: (value: number) => string,
): ChartLayout {
  const hasBars = points[0].bar !== undefined;
  const values = points
    .flatMap(({bar, line}) => [bar, line])
    .filter(value => value !== undefined);
  const enclosingTicks = calculateTicks(hasBars ? [0, ...values] : values);
  // A small negative bar does not take a whole step of the height.
  const minimumY = hasBars ? Math.min(0, ...values) : enclosingTicks[0];
  const yTicks = enclosingTicks.filter(tick => tick >= minimumY);
  const tickLength = Math.max(...yTicks.map(tick => formatTick(tick).length));
  const first = points[0];
  const last = points[points.length - 1];
  const centerX = (first.x + last.x) / 2;
  const middle = points[findNearestIndex(points, centerX)];
  const isMiddleClear = Math.abs(middle.x - centerX) <= (last.x - first.x) / 10;
  const margin = hasBars ? 0.5 : 0;
  return {
    padding: {
      left: tickLength * TICK_CHARACTER_WIDTH + 12,
      right: 6,
      top: 10,
      bottom: 24,
    },
    domain: {
      x: [first.x - margin, last.x + margin],
      y: [minimumY, yTicks[yTicks.length - 1]],
    },
    yTicks,
    labelledPoints: removeDuplicates(
      isMiddleClear ? [first, middle, last] : [first, last],
    ),
  };
}
