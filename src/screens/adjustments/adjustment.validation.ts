import * as v from 'valibot';
import {stockLineSchema} from '../../components';
import {DIRECTIONS} from '../../domain/adjustment';
import {ADJUSTMENT_TYPES} from '../../domain/enums';
import type {ValidatedForm} from '../../hooks/useValidatedForm';
import {noteSchema} from '../../utils/validation';

const lineSchema = v.object({
  ...stockLineSchema.entries,
  direction: v.optional(v.picklist(DIRECTIONS)),
});

export const adjustmentSchema = v.object({
  type: v.picklist(ADJUSTMENT_TYPES),
  lines: v.pipe(v.array(lineSchema), v.nonEmpty('noLines')),
  businessDate: v.string(),
  note: noteSchema,
});

export type AdjustmentLineValues = v.InferInput<typeof lineSchema>;
export type AdjustmentForm = ValidatedForm<
  v.InferInput<typeof adjustmentSchema>,
  v.InferOutput<typeof adjustmentSchema>
>;
