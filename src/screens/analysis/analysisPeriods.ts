import type {PeriodPreset} from '../../domain/periods';

export const ANALYSIS_PERIODS: PeriodPreset[] = [
  'today',
  'last7Days',
  'last30Days',
  'month',
];
