import {expect, test} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {formatLabelCode, parseLabelCode} from '../src/domain/labelCode';
import {renderLabelSheet} from '../src/services/printing/labelRenderers';

/** Runs in the browser, which has a PNG decoder. */
async function readPixels(pngBytes) {
  const image = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
  const {width, height} = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return {
    width,
    height,
    pixels: context.getImageData(0, 0, width, height).data,
  };
}

test('a rendered label decodes to its roll', async ({page}) => {
  const roll = {
    entity: 'roll',
    id: '01a2d7c4-5b3e-7f10-9c8d-2e4f6a8b0c1d',
  } as const;
  const label = {
    code: formatLabelCode(roll),
    title: 'Twill 8012',
    subtitle: 'Batch G1 · Roll 2',
    details: [],
  };
  await page.setViewportSize({width: 700, height: 400});
  await page.setContent(renderLabelSheet([label], 'en'));
  const screenshot = await page.locator('article').screenshot();
  const {pixels, width, height} = await page.evaluate(readPixels, [
    ...screenshot,
  ]);
  expect(parseLabelCode(decodeQrCode(pixels, width, height).data)).toEqual(
    roll,
  );
});
