import * as v from 'valibot';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_LABEL_TEXT_LENGTH = 5000;

export const fabricPhotoRequestSchema = v.object({
  text: v.pipe(v.string(), v.maxLength(MAX_LABEL_TEXT_LENGTH)),
});

const fibreShareSchema = v.object({fibre: v.string(), percent: v.number()});

export const fabricPhotoResponseSchema = v.object({
  /** The recognized or submitted text. Empty when the photo shows no label. */
  text: v.string(),
  composition: v.nullable(v.array(fibreShareSchema)),
  widthCm: v.nullable(v.number()),
  gsm: v.nullable(v.number()),
  yarnCount: v.nullable(v.string()),
  density: v.nullable(v.string()),
  name: v.nullable(v.string()),
  code: v.nullable(v.string()),
});

export type FibreShare = v.InferOutput<typeof fibreShareSchema>;
export type FabricLabel = v.InferOutput<typeof fabricPhotoResponseSchema>;
