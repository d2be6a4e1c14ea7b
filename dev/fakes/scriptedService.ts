interface ScriptedService<Result> {
  /** The input of each call so far. */
  requests: unknown[];
  answerRequest(request: unknown): Promise<Result>;
}

/** Each call returns or throws the next of `outcomes`. */
export function createScriptedService<Result>(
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
