import {ApiError, type ErrorBody} from '../../../errors.js';
import {type PreviewRequest, createPreview} from './createPreview.js';

/** A thrown `ApiError` would lose its class and fields between threads. */
export type PreviewTaskResult = {json: string} | {error: ErrorBody};

export default async function runPreviewTask(
  request: PreviewRequest,
): Promise<PreviewTaskResult> {
  try {
    return {json: JSON.stringify(await createPreview(request))};
  } catch (error) {
    if (error instanceof ApiError) {
      return {error: error.toBody()};
    }
    throw error;
  }
}
