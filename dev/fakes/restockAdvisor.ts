import type {ApiResponse} from '../../models';
import type {RestockAdvisor} from '../../src/api/remoteServices';
import {createScriptedService} from './scriptedService';

/** Each call returns or throws the next of `outcomes`. */
export function createFakeRestockAdvisor(
  outcomes: (ApiResponse<'suggestRestock'> | Error)[],
): RestockAdvisor & {requests: unknown[]} {
  const {requests, answerRequest} = createScriptedService(outcomes);
  return {requests, suggestRestock: answerRequest};
}
