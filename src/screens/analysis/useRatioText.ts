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
      return change > 0
        ? {value: `+${formatPercent(change)}`, tone: 'success'}
        : {
            value: formatPercent(change),
            tone: change < 0 ? 'danger' : 'default',
          };
    },
  };
}
