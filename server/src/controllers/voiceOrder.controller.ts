import * as v from 'valibot';
import {
  draftOrderFromAudio,
  draftOrderFromTranscript,
} from '../ai/voice/voiceOrder.service.js';
import {ApiError} from '../errors.js';
import {type Route, defineRoute} from '../routing/route.js';
import {
  AUDIO_CONTENT_TYPES,
  MAX_AUDIO_BYTES,
  voiceOrderRequestSchema,
  voiceOrderResponseSchema,
} from '../schemas/voiceOrder.js';

export const voiceOrderRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ai/voice-order',
    operationId: 'draftVoiceOrder',
    summary:
      'Converts English speech, or an English or Chinese sentence, to an unsaved order draft',
    roles: ['owner', 'sales'],
    body: v.optional(voiceOrderRequestSchema),
    fileContentTypes: AUDIO_CONTENT_TYPES,
    maxBodyBytes: MAX_AUDIO_BYTES,
    response: voiceOrderResponseSchema,
    async handle({context, session, body, file}) {
      if (file) {
        return draftOrderFromAudio(context, session.shopId, file.content);
      }
      if (!body) {
        throw new ApiError('invalidRequest', 'transcript is required');
      }
      return draftOrderFromTranscript(context, session.shopId, body.transcript);
    },
  }),
];
