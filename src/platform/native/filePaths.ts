const FILE_SCHEME = 'file://';

/** 60 four-byte code points fit the 255-byte name limit of both systems. */
const MAX_BASE_NAME_LENGTH = 60;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * react-native-fs strips `file://` without decoding percent escapes, so it needs
 * the decoded path. It accepts a `content://` URI unchanged.
 */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

/** Returns `fileName` as one valid path segment, with the same extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\\/:*?"<>|\p{Cc}\p{Cs}]/gu, '_');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
