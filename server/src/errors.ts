const STATUS_BY_ERROR_CODE = {
  malformedRequest: 400,
  unauthenticated: 401,
  invalidCredentials: 401,
  forbidden: 403,
  incorrectPassword: 403,
  memberInactive: 403,
  writeOffExceedsCap: 403,
  feeWrittenOff: 403,
  notFound: 404,
  conflict: 409,
  loginTaken: 409,
  lastOwner: 409,
  cursorMismatch: 409,
  purchaseIsOrdered: 409,
  purchaseHasReceipt: 409,
  purchaseIsClosed: 409,
  purchaseIsCancelled: 409,
  purchaseLinesChanged: 409,
  receiptHasReturn: 409,
  lineValueChanged: 409,
  sourceVoided: 409,
  returnExceedsSource: 409,
  rollAlreadyReturned: 409,
  payoutExceedsLimit: 409,
  statementIsSigned: 409,
  statementOutdated: 409,
  statementHasDependent: 409,
  limitExceeded: 413,
  unsupportedMediaType: 415,
  invalidRequest: 422,
  invalidLogin: 422,
  invalidCode: 422,
  invalidChange: 422,
  missingReference: 422,
  inconsistentMutation: 422,
  currencyLocked: 422,
  unreadableFile: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
  emailUnavailable: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
export const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** An error that is safe to send to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }

  toBody(): ErrorBody {
    return {code: this.code, message: this.message, details: this.details};
  }
}
