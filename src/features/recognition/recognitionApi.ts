import {AppError, describeError} from '../../domain/errors';
import type {LocalFile} from '../../platform/files';
import type {Runtime} from '../runtime';
import {defineServerCommand, serverApi} from '../serverApi';

async function readUpload(
  {dependencies}: Runtime,
  file: LocalFile,
): Promise<{content: Uint8Array; contentType: string}> {
  return {
    content: await dependencies.capabilities.files.readBytes(file.uri),
    contentType: file.mimeType,
  };
}

export const recognitionApi = serverApi.injectEndpoints({
  endpoints: build => ({
    recognizeOrder: defineServerCommand(
      build,
      async (runtime, sentence: LocalFile | string) => {
        const {orderRecognizer} = runtime.remote;
        if (typeof sentence === 'string') {
          return orderRecognizer.parseTranscript(sentence);
        }
        return orderRecognizer
          .recognizeAudio(await readUpload(runtime, sentence))
          .catch(error => {
            throw describeError(error).details.reason === 'silence'
              ? new AppError('silentRecording')
              : error;
          });
      },
    ),
    readLabel: defineServerCommand(build, async (runtime, photo: LocalFile) =>
      runtime.remote.labelReader.readLabel(await readUpload(runtime, photo)),
    ),
  }),
});
