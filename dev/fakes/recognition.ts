import type {ApiResponse} from '../../models';
import type {LabelReader, OrderRecognizer} from '../../src/api/remoteServices';

interface ScriptedService<Result> {
  /** The input of each call so far. */
  requests: unknown[];
  answerRequest(request: unknown): Promise<Result>;
}

function createScriptedService<Result>(
  outcomes: (Result | Error)[],
): ScriptedService<Result> {
  const requests: unknown[] = [];
  return {
    requests,
    async answerRequest(request) {
      const outcome = outcomes[requests.push(request) - 1];
      if (outcome instanceof Error) {
        throw outcome;
      }
      return outcome;
    },
  };
}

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
