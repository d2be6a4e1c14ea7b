import assert from 'node:assert/strict';
import {type Route, defineRoute} from '../routing/route.js';
import {ROLES} from '../schemas/enums.js';
import {
  MAX_MEDIA_BYTES,
  MEDIA_CONTENT_TYPES,
  mediaParamsSchema,
} from '../schemas/media.js';
import {downloadMedia, uploadMedia} from '../services/media/media.service.js';

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/media/:key',
    operationId: 'uploadMedia',
    summary: 'Stores a file under a key whose content never changes',
    roles: ROLES,
    params: mediaParamsSchema,
    fileContentTypes: MEDIA_CONTENT_TYPES,
    maxBodyBytes: MAX_MEDIA_BYTES,
    handle({context, session, params, file}) {
      assert(file, 'a route without a JSON body always receives a file');
      return uploadMedia(context.database, session, params.key, file);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:key',
    operationId: 'downloadMedia',
    summary: "Returns a file that the caller's role may read",
    roles: ROLES,
    params: mediaParamsSchema,
    responseContentTypes: MEDIA_CONTENT_TYPES,
    async handle({context, session, params, response}) {
      const file = await downloadMedia(context.database, session, params.key);
      response.type(file.contentType).send(file.content);
    },
  }),
];
