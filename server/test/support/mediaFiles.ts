import sharp from 'sharp';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

export function createImage(format, width = 4, height = 4) {
  return sharp({create: {width, height, channels: 3, background: 'navy'}})
    .toFormat(format)
    .toBuffer();
}

export function putMedia(
  client,
  key,
  content = PDF_CONTENT,
  contentType = 'application/pdf',
) {
  return client.http.put(`/media/${key}`).type(contentType).send(content);
}
