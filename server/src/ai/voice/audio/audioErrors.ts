import {ApiError} from '../../../errors.js';
import {MAX_AUDIO_SECONDS} from '../../../schemas/voiceOrder.js';

type UnreadableReason = 'invalidAudio' | 'truncated' | 'silence';

export function createUnreadableError(
  reason: UnreadableReason,
  message: string,
): ApiError {
  return new ApiError('unreadableFile', message, {reason});
}

export function createDurationError(): ApiError {
  return new ApiError(
    'limitExceeded',
    `audio exceeds the limit of ${MAX_AUDIO_SECONDS} seconds`,
    {
      reason: 'duration',
      limit: MAX_AUDIO_SECONDS,
    },
  );
}
