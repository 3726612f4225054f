import crc32 from 'crc-32';
import {strToU8, Zlib} from 'fflate';

import {concatenateBytes} from './bytes';

const SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const COLOR_TYPE_RGBA = 6;

/** Higher levels take half as long again and save under 2%. */
const DEFLATE_LEVEL = 1;

function encodeUint32(value) {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type, dataChunks) {
  const body = concatenateBytes([strToU8(type), ...dataChunks]);
  return concatenateBytes([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32.buf(body)),
  ]);
}

function encodeHeader({width, height, hasAlpha}) {
  const colorType = hasAlpha ? COLOR_TYPE_RGBA : COLOR_TYPE_RGB;
  return encodeChunk('IHDR', [
    encodeUint32(width),
    encodeUint32(height),
    Uint8Array.of(BIT_DEPTH, colorType, 0, 0, 0),
  ]);
}

function copyRgb(rgba, rgb) {
  const {length} = rgba;
  let rgbOffset = 0;
  for (let offset = 0; offset < length; offset += 4) {
    rgb[rgbOffset++] = rgba[offset];
    rgb[rgbOffset++] = rgba[offset + 1];
    rgb[rgbOffset++] = rgba[offset + 2];
  }
}

/** Each scanline starts with filter type 0, "none": prediction does not help on grain. */
function createScanlines(pixels, {width, hasAlpha}) {
  const rowLength = 4 * width;
  const rowCount = pixels.length / rowLength;
  const scanlineLength = 1 + (hasAlpha ? 4 : 3) * width;
  const scanlines = new Uint8Array(rowCount * scanlineLength);
  for (let row = 0; row < rowCount; row++) {
    const rgba = pixels.subarray(row * rowLength, (row + 1) * rowLength);
    const samples = scanlines.subarray(row * scanlineLength + 1);
    if (hasAlpha) {
      samples.set(rgba);
    } else {
      copyRgb(rgba, samples);
    }
  }
  return scanlines;
}

/**
 * Creates a PNG encoder that holds only the rows it is given.
 * @param {{width: number, height: number, hasAlpha: boolean}} format
 * @returns {{encodeRows: (pixels: Uint8ClampedArray) => Uint8Array}} `encodeRows` takes the next
 *   whole RGBA rows and returns the next bytes of the file, which is complete after the last row.
 */
export function createPngEncoder(format) {
  let pendingChunks = [SIGNATURE, encodeHeader(format)];
  let remainingRowCount = format.height;
  const zlib = new Zlib({level: DEFLATE_LEVEL}, (data) => {
    pendingChunks.push(encodeChunk('IDAT', [data]));
  });
  return {
    encodeRows(pixels) {
      remainingRowCount -= pixels.length / (4 * format.width);
      const isComplete = remainingRowCount === 0;
      zlib.push(createScanlines(pixels, format), isComplete);
      if (isComplete) {
        pendingChunks.push(encodeChunk('IEND', []));
      }
      const bytes = concatenateBytes(pendingChunks);
      pendingChunks = [];
      return bytes;
    },
  };
}
