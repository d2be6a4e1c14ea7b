// Interprets ESC/POS bytes as a printer does, with Node's own GBK decoder. It throws on any command that it does not know.
const PARAMETER_COUNTS = {
  '1b40': 0,
  '1c26': 0,
  '1b61': 1,
  '1b45': 1,
  '1d21': 1,
  '1b64': 1,
  '1d56': 2,
  '1d76': 6,
};
const decoder = new TextDecoder('gbk', {fatal: true});

/** Returns the RGBA pixels of a one-bit raster. */
function decodeRaster(bytes, bytesPerRow) {
  const bits = [...bytes].flatMap(byte => [
    ...byte.toString(2).padStart(8, '0'),
  ]);
  return {
    width: bytesPerRow * 8,
    height: bytes.length / bytesPerRow,
    pixels: Uint8ClampedArray.from(
      bits.flatMap(bit =>
        bit === '1' ? [0, 0, 0, 255] : [255, 255, 255, 255],
      ),
    ),
  };
}

export function decodeReceipt(receiptBytes) {
  const bytes = Buffer.from(receiptBytes);
  const receipt = {commands: [], rows: [], images: []};
  const settings = {};
  let offset = 0;
  const readBytes = count => bytes.subarray(offset, (offset += count));

  while (offset < bytes.length) {
    if (bytes[offset] >= 0x20 || bytes[offset] === 0x0a) {
      const rowBytes = readBytes(
        bytes.indexOf(0x0a, offset) - offset + 1,
      ).subarray(0, -1);
      if (rowBytes.some(byte => byte < 0x20 || byte === 0x7f)) {
        throw new Error(
          `row ${rowBytes.toString('hex')} contains a control byte`,
        );
      }
      // A GBK character takes as many columns as bytes.
      receipt.rows.push({
        text: decoder.decode(rowBytes),
        columnCount: rowBytes.length,
        isCentered: settings['1b61'] === 1,
        isBold: settings['1b45'] === 1,
      });
      continue;
    }
    const command = readBytes(2).toString('hex');
    if (!(command in PARAMETER_COUNTS)) {
      throw new Error(`unknown command ${command} at offset ${offset - 2}`);
    }
    const parameters = readBytes(PARAMETER_COUNTS[command]);
    receipt.commands.push(command);
    settings[command] = parameters[0];
    if (command === '1d76') {
      const bytesPerRow = parameters.readUInt16LE(2);
      receipt.images.push(
        decodeRaster(
          readBytes(bytesPerRow * parameters.readUInt16LE(4)),
          bytesPerRow,
        ),
      );
    }
  }
  return {...receipt, text: receipt.rows.map(row => row.text).join('\n')};
}
