import {decodePhoto} from './image/greyImage.js';
import {readLabelText} from './ocr/readLabelText.js';
import {createEngines} from './ocr/tesseract.js';

// Each engine runs in a child thread, which Node.js stops when this thread is terminated.
const enginesPromise = createEngines();

/** Returns the text in `photo`, or null when its pixel data cannot be decoded. */
export default async function recognizePhotoText(
  photo: Uint8Array,
): Promise<string | null> {
  const image = await decodePhoto(photo).catch(() => null);
  return image && readLabelText(await enginesPromise, image);
}
