import UPNG from '@pdf-lib/upng';

const OPAQUE = 255;
const BMP_HEADER_BYTES = 54;

export const decodePng = (png) => {
  const image = UPNG.decode(png);
  return { ...image, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
};

export const hasTransparency = (png) =>
  decodePng(png).rgba.some((value, at) => at % 4 === 3 && value !== OPAQUE);

const blankBmp = (width, height, rowBytes) => {
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // The length of the rest of the header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits per pixel
  return bmp;
};

/** A PNG laid on white, as a BMP: phones read that, and it takes no compressing in JavaScript. */
export const bmpOnWhite = (png) => {
  const { width, height, rgba } = decodePng(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = blankBmp(width, height, rowBytes);
  // Rows run from the bottom up, and each pixel is blue, green, red.
  for (let row = height - 1, from = 0; row >= 0; row -= 1) {
    let to = BMP_HEADER_BYTES + row * rowBytes;
    for (const end = from + width * 4; from < end; from += 4, to += 3) {
      const cover = rgba[from + 3] / OPAQUE;
      bmp[to] = 255 - (255 - rgba[from + 2]) * cover;
      bmp[to + 1] = 255 - (255 - rgba[from + 1]) * cover;
      bmp[to + 2] = 255 - (255 - rgba[from]) * cover;
    }
  }
  return bmp;
};
