import type {Tone} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {calculateChange, calculateRatio} from '../../domain/salesTrend';

interface RatioText {
  formatRatio(part: number, whole: number): string;
  /** A signed percentage, in the tone of a figure that should rise. */
  describeChange(
    value: number,
    priorValue: number,
  ): {value: string; tone: Tone};
}

const UNDEFINED_RATIO = '–';

export function useRatioText(): RatioText {
  const {formatPercent} = useFormatter();
  return {
    formatRatio(part, whole) {
      const ratio = calculateRatio(part, whole);
      return ratio === null ? UNDEFINED_RATIO : formatPercent(ratio);
    },
    describeChange(value, priorValue) {
      const change = calculateChange(value, priorValue);
      if (change === null) {
        return {value: UNDEFINED_RATIO, tone: 'muted'};
      }
      // Tenths of a percent would not fit a figure card from 100% up.
      const text = formatPercent(
        Math.abs(change) < 1 ? change : Math.round(change * 100) / 100,
      );
      return change > 0
        ? {value: `+${text}`, tone: 'success'}
        : {
            value: text,
            tone: change < 0 ? 'danger' : 'default',
          };
    },
  };
}
