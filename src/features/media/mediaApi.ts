import type {LocalFile} from '../../platform/files';
import type {ImageMimeType} from '../../platform/imagePicker';
import {type MediaContext, loadMediaUri, storeMedia} from '../../sync/media';
import type {Runtime} from '../runtime';
import {defineServerCommand, defineServerQuery, serverApi} from '../serverApi';

export function getMediaContext(runtime: Runtime): MediaContext {
  return {
    workspace: runtime.getWorkspace(),
    client: runtime.client,
    files: runtime.dependencies.capabilities.files,
  };
}

export const mediaApi = serverApi.injectEndpoints({
  endpoints: build => ({
    loadMediaUri: defineServerQuery(build, (runtime, key: string) =>
      loadMediaUri(getMediaContext(runtime), key),
    ),
    storeImage: defineServerCommand(
      build,
      (runtime, file: LocalFile<ImageMimeType>) =>
        storeMedia(getMediaContext(runtime), 'image', file),
    ),
  }),
});
