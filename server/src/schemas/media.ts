import * as v from 'valibot';
import {mediaKeySchema} from './primitives.js';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
export const MAX_MEDIA_PIXELS = 50_000_000;
export const MEDIA_CONTENT_TYPES = [
  'image/jpeg',
  'image/png',
  'application/pdf',
];

export const mediaParamsSchema = v.object({key: mediaKeySchema});

export interface MediaFile {
  contentType: string;
  content: Buffer;
}
