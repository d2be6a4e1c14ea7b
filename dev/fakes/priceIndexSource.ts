import type {ApiResponse} from '../../models';
import type {PriceIndexSource} from '../../src/api/remoteServices';
import {createScriptedService} from './scriptedService';

/** Each call returns or throws the next of `outcomes`. */
export function createFakePriceIndexSource(
  outcomes: (ApiResponse<'getPriceIndex'> | Error)[],
): PriceIndexSource {
  const {answerRequest} = createScriptedService(outcomes);
  return {fetchPriceIndex: () => answerRequest(undefined)};
}
