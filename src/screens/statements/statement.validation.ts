import * as v from 'valibot';
import type {Period} from '../../domain/periods';
import {requiredTextSchema} from '../../utils/validation';

export const PERIOD_PRESETS = ['month', 'lastMonth', 'last30Days'] as const;

const periodSchema: v.GenericSchema<Period> = v.union([
  v.picklist(PERIOD_PRESETS),
  v.object({fromDate: v.string(), toDate: v.string()}),
]);

export const periodFormSchema = v.object({period: periodSchema});
export const statementFormSchema = v.object({
  partyId: requiredTextSchema,
  period: periodSchema,
});
