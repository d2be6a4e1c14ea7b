// The decoders return the first part of a truncated file without an error, and "at twenty" is not "at twenty-two".
import {
  MAX_AUDIO_BYTES,
  MAX_AUDIO_SECONDS,
} from '../../../schemas/voiceOrder.js';
import {createDurationError, createUnreadableError} from './audioErrors.js';

const HEADER_BYTES = 8;
const MAX_AAC_FRAME_COUNT = ((MAX_AUDIO_SECONDS + 1) * 96_000) / 1024;
const SAMPLE_SIZE_BOX_PATH = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsz'];
const SAMPLE_COUNT_OFFSET = 8;

function assertDeclaredSize(declaredBytes: number, actualBytes: number): void {
  if (declaredBytes > actualBytes) {
    throw createUnreadableError(
      'truncated',
      `audio declares ${declaredBytes} bytes where ${actualBytes} remain`,
    );
  }
}

export function validateWavContainer(content: Buffer): void {
  const declaredBytes = content.readUInt32LE(4);
  // A streaming encoder cannot know the size, and writes a very large placeholder.
  if (declaredBytes <= MAX_AUDIO_BYTES) {
    assertDeclaredSize(declaredBytes, content.length);
  }
}

/** A size of 0 means the rest of the file, and 1 means that a 64-bit size follows the header. */
function readBoxSize(box: Buffer): number {
  const size = box.readUInt32BE(0) || box.length;
  return Math.max(
    HEADER_BYTES,
    size === 1 ? Number(box.readBigUInt64BE(HEADER_BYTES)) : size,
  );
}

function findBoxBodies(
  content: Buffer,
  [type, ...childPath]: string[],
): Buffer[] {
  if (type === undefined) {
    return [content];
  }
  const bodies: Buffer[] = [];
  for (let box = content; box.length >= HEADER_BYTES;) {
    const size = readBoxSize(box);
    assertDeclaredSize(size, box.length);
    if (box.toString('latin1', 4, HEADER_BYTES) === type) {
      bodies.push(
        ...findBoxBodies(box.subarray(HEADER_BYTES, size), childPath),
      );
    }
    box = box.subarray(size);
  }
  return bodies;
}

/** Also bounds the frame count, because a small file can expand to hours of samples. */
export function validateMp4Container(content: Buffer): void {
  const sampleSizeBoxes = findBoxBodies(content, SAMPLE_SIZE_BOX_PATH);
  if (sampleSizeBoxes.length === 0) {
    throw createUnreadableError('truncated', 'MP4 file has no sample table');
  }
  if (
    sampleSizeBoxes.some(
      body => body.readUInt32BE(SAMPLE_COUNT_OFFSET) > MAX_AAC_FRAME_COUNT,
    )
  ) {
    throw createDurationError();
  }
}
