import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {FileLocation, Files} from '../../../src/platform/files';
import {createBlobUri} from './browserFiles';

/** Stores persistent files in IndexedDB, and exposes files as `blob:` URIs. */
export function createPreviewFiles(): Files {
  const store = createStore('weftbook-files', 'files');
  const urisByPath = {
    persistent: new Map<string, string>(),
    temporary: new Map<string, string>(),
  };

  function registerUri(
    {storage, path}: FileLocation,
    bytes: Uint8Array,
  ): string {
    const uri = createBlobUri(bytes);
    urisByPath[storage].set(path, uri);
    return uri;
  }

  async function writeBytes(
    location: FileLocation,
    bytes: Uint8Array,
  ): Promise<string> {
    if (location.storage === 'persistent') {
      await set(location.path, bytes, store);
    }
    return registerUri(location, bytes);
  }

  return {
    async readBytes(uri) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },

    writeBytes,

    writeText: (location, text) =>
      writeBytes(location, new TextEncoder().encode(text)),

    async findUri(location) {
      const uri = urisByPath[location.storage].get(location.path);
      if (uri || location.storage === 'temporary') {
        return uri ?? null;
      }
      const bytes = await get<Uint8Array>(location.path, store);
      return bytes ? registerUri(location, bytes) : null;
    },

    async deleteDirectory(directoryPath) {
      const paths = (await keys<string>(store)).filter(path =>
        path.startsWith(`${directoryPath}/`),
      );
      await delMany(paths, store);
      paths.forEach(path => urisByPath.persistent.delete(path));
    },
  };
}
