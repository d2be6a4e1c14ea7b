// Photos and PDFs. The content of a key never changes, so a cached file is never stale.
import {fromByteArray} from 'base64-js';
import {v7 as createId} from 'uuid';
import {type ErrorCode, describeError} from '../domain/errors';
import type {Session} from '../domain/session';
import type {FileLocation, LocalFile} from '../platform/files';
import {
  dequeueMedia,
  pendingMediaKeys,
  queueMedia,
} from '../services/media/mediaQueue.service';
import type {SyncContext} from './syncContext';

export type MediaContext = Pick<SyncContext, 'workspace' | 'client' | 'files'>;
type MediaType = 'image/jpeg' | 'image/png' | 'application/pdf';

const TRANSFER_TIMEOUT_MS = 120_000;
/** Sending the same file again cannot change these answers. */
const FINAL_REFUSALS: ErrorCode[] = [
  'forbidden',
  'conflict',
  'limitExceeded',
  'unsupportedMediaType',
  'unreadableFile',
  'invalidRequest',
];

export function getMediaDirectory({shopId, userId}: Session): string {
  return `media-${shopId}-${userId}`;
}

function getLocation({workspace}: MediaContext, key: string): FileLocation {
  return {
    storage: 'persistent',
    path: `${getMediaDirectory(workspace.session)}/${key}`,
  };
}

/** A key ends with the subtype of its media type. */
function getMediaType(key: string): string {
  const subtype = key.split('.').at(-1);
  return `${subtype === 'pdf' ? 'application' : 'image'}/${subtype}`;
}

/** Caches `file`, queues its upload, and returns its key. The server decides by `keyPrefix` which roles may read it. */
export async function storeMedia(
  context: MediaContext,
  keyPrefix: string,
  file: LocalFile<MediaType>,
): Promise<string> {
  const {files, workspace} = context;
  const key = `${keyPrefix}-${createId()}.${file.mimeType.split('/')[1]}`;
  await files.writeBytes(
    getLocation(context, key),
    await files.readBytes(file.uri),
  );
  await workspace.database.write(transaction => queueMedia(transaction, [key]));
  return key;
}

/** Returns the URI of the cached file, which is downloaded the first time. */
export async function loadMediaUri(
  context: MediaContext,
  key: string,
): Promise<string> {
  const {files, client} = context;
  const location = getLocation(context, key);
  return (
    (await files.findUri(location)) ??
    files.writeBytes(
      location,
      await client.requestBytes('get', '/media/{key}', {
        path: {key},
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    )
  );
}

/** Returns the file as a `data:` URI, for a page that is rendered to PDF. */
export async function loadMediaDataUri(
  context: MediaContext,
  key: string,
): Promise<string> {
  const content = await context.files.readBytes(
    await loadMediaUri(context, key),
  );
  return `data:${getMediaType(key)};base64,${fromByteArray(content)}`;
}

async function uploadMedia(context: MediaContext, key: string): Promise<void> {
  const {files, client} = context;
  const uri = await files.findUri(getLocation(context, key));
  if (uri === null) {
    return;
  }
  const file = {
    content: await files.readBytes(uri),
    contentType: getMediaType(key),
  };
  try {
    await client.requestJson('put', '/media/{key}', {
      path: {key},
      file,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    if (!FINAL_REFUSALS.includes(describeError(error).code)) {
      throw error;
    }
  }
}

/** A file whose upload fails stays queued. */
export async function uploadPendingMedia(context: MediaContext): Promise<void> {
  const {database} = context.workspace;
  for (const key of await database.read(pendingMediaKeys.read)) {
    await uploadMedia(context, key);
    await database.write(transaction => dequeueMedia(transaction, key));
  }
}
