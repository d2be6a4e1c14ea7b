import type {ImagePickerResponse} from 'react-native-image-picker';
import type {Files} from '../files';
import {MAX_IMAGE_BYTES} from '../imageLimits';
import {parseImageResponse} from './parseImageResponse';

const JPEG_PREFIX = [0xff, 0xd8, 0xff];
const GIF_PREFIX = [0x47, 0x49, 0x46];
const uri = 'file:///cache/photo';

function createFileReader(
  prefix: number[],
  byteCount = 16,
): Pick<Files, 'readBytes'> {
  const bytes = new Uint8Array(byteCount);
  bytes.set(prefix);
  return {readBytes: async () => bytes};
}

describe('parseImageResponse', () => {
  it('reports a re-encoded HEIC image as JPEG', async () => {
    const result = await parseImageResponse(
      {assets: [{uri, type: 'image/heic'}]},
      createFileReader(JPEG_PREFIX),
    );

    expect(result).toEqual({
      status: 'picked',
      file: {uri, mimeType: 'image/jpeg'},
    });
  });

  it('rejects an image that is neither JPEG nor PNG', async () => {
    const result = await parseImageResponse(
      {assets: [{uri}]},
      createFileReader(GIF_PREFIX),
    );

    expect(result).toEqual({status: 'unsupported'});
  });

  it('rejects an image over the media limit', async () => {
    const result = await parseImageResponse(
      {assets: [{uri}]},
      createFileReader(JPEG_PREFIX, MAX_IMAGE_BYTES + 1),
    );

    expect(result).toEqual({status: 'unsupported'});
  });

  it.each<[ImagePickerResponse, string]>([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'others'}, 'unsupported'],
  ])('maps %j to %s', async (response, status) => {
    const result = await parseImageResponse(response, createFileReader([]));

    expect(result).toEqual({status});
  });
});
