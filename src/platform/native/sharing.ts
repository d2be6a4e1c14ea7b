import {copyFile} from '@dr.pogodin/react-native-fs';
import Share, {type ShareOptions} from 'react-native-share';
import type {ShareResult, Sharing} from '../sharing';
import {
  convertPathToUri,
  convertUriToPath,
  sanitizeFileName,
} from './filePaths';
import {prepareOutputPath} from './files';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return {status: success ? 'shared' : 'cancelled'};
}

export const nativeSharing: Sharing = {
  // The library applies `filename` only to data URIs, and its Android
  // FileProvider exposes only the cache directory, so a named copy is shared.
  async shareFile(file, fileName) {
    const copyPath = await prepareOutputPath({
      storage: 'temporary',
      path: `share-sheet/${sanitizeFileName(fileName)}`,
    });
    await copyFile(convertUriToPath(file.uri), copyPath);
    return openShareSheet({
      url: convertPathToUri(copyPath),
      type: file.mimeType,
    });
  },

  shareText: text => openShareSheet({message: text}),
};
