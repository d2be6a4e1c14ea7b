import type {ApiResponse} from '../../models';
import type {LabelReader, OrderRecognizer} from '../../src/api/remoteServices';
import {createScriptedService} from './scriptedService';

/** Each call returns or throws the next of `outcomes`. */
export function createFakeOrderRecognizer(
  outcomes: (ApiResponse<'draftVoiceOrder'> | Error)[],
): OrderRecognizer & {requests: unknown[]} {
  const {requests, answerRequest} = createScriptedService(outcomes);
  return {
    requests,
    recognizeAudio: answerRequest,
    parseTranscript: answerRequest,
  };
}

/** Each call returns or throws the next of `outcomes`. */
export function createFakeLabelReader(
  outcomes: (ApiResponse<'recognizeFabricPhoto'> | Error)[],
): LabelReader & {requests: unknown[]} {
  const {requests, answerRequest} = createScriptedService(outcomes);
  return {requests, readLabel: answerRequest};
}
