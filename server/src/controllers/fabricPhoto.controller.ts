import * as v from 'valibot';
import {parseLabel} from '../ai/label/parser/parseLabel.js';
import {recognizeLabel} from '../ai/label/recognizeLabel.js';
import {type Route, defineRoute} from '../routing/route.js';
import {
  MAX_PHOTO_BYTES,
  fabricPhotoRequestSchema,
  fabricPhotoResponseSchema,
} from '../schemas/fabricPhoto.js';

export const fabricPhotoRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ai/fabric-photo',
    operationId: 'recognizeFabricPhoto',
    summary:
      "Reads a fabric's specification from a photo of its label, or from the label's text",
    roles: ['owner'],
    body: v.optional(fabricPhotoRequestSchema, {text: ''}),
    fileContentTypes: ['image/jpeg', 'image/png'],
    maxBodyBytes: MAX_PHOTO_BYTES,
    response: fabricPhotoResponseSchema,
    handle: async ({context, body, file}) =>
      file
        ? recognizeLabel(context.workers, file.content)
        : parseLabel(body.text),
  }),
];
