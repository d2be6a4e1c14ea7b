import {v7 as createId} from 'uuid';
import type {ProcessingOrderInput} from '../src/services/processing/saveOrder.service';

type RequiredFields =
  'processorId' | 'lines' | 'outputProductId' | 'expectedQuantity';

export function buildProcessingInput(
  fields: Partial<ProcessingOrderInput> &
    Pick<ProcessingOrderInput, RequiredFields>,
): ProcessingOrderInput {
  return {
    id: createId(),
    process: 'Dyeing',
    outputColour: '',
    expectedDate: null,
    feeBasis: 'perOutputUnit',
    feeRate: 0,
    lumpSumFee: 0,
    note: '',
    ...fields,
  };
}
