import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FileLocation, Files} from '../files';
import {convertPathToUri, convertUriToPath} from './filePaths';

const ROOT_DIRECTORIES: Record<FileLocation['storage'], string> = {
  persistent: `${DocumentDirectoryPath}/weftbook`,
  temporary: `${CachesDirectoryPath}/weftbook`,
};

function resolvePath({storage, path}: FileLocation): string {
  return `${ROOT_DIRECTORIES[storage]}/${path}`;
}

/** Deletes the file or directory at the absolute `path`, if it exists. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Creates the parent directory of `location`, deletes any previous file there,
 * and returns the absolute path.
 */
export async function prepareOutputPath(
  location: FileLocation,
): Promise<string> {
  const path = resolvePath(location);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await deletePath(path);
  return path;
}

export const nativeFiles: Files = {
  async readBytes(uri) {
    return toByteArray(await readFile(convertUriToPath(uri), 'base64'));
  },

  async writeBytes(location, bytes) {
    const path = await prepareOutputPath(location);
    await writeFile(path, fromByteArray(bytes), 'base64');
    return convertPathToUri(path);
  },

  async writeText(location, text) {
    const path = await prepareOutputPath(location);
    await writeFile(path, text, 'utf8');
    return convertPathToUri(path);
  },

  async findUri(location) {
    const path = resolvePath(location);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  deleteDirectory: path =>
    deletePath(resolvePath({storage: 'persistent', path})),
};
