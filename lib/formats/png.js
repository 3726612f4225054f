import crc32 from 'crc-32';
import {Deflate, inflateSync, strToU8} from 'fflate';

import {computeAdlerSums, INITIAL_ADLER_SUMS, joinAdlerSums} from './adler32';
import {concatenateBytes} from './bytes';

const SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const EMPTY_FINAL_BLOCK = Uint8Array.of(0x03, 0x00);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const COLOR_TYPE_RGBA = 6;
const FILTER_TYPE_NONE = 0;
const FILTER_TYPE_UP = 2;

/** The bytes of a chunk's length and type, which precede its data, and of the CRC that follows. */
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;

/** Higher levels take half as long again and save under 2%. */
const DEFLATE_OPTIONS = {level: 1, mem: 4};

/** @typedef {{width: number, height: number, hasAlpha: boolean}} PngFormat */

/** @typedef {{chunk: Uint8Array, rowCount: number, adlerSums: import('./adler32').AdlerSums}} CompressedRows */

/**
 * Rows that decompress without the rest of the file. `position` and `length` locate their chunk.
 * @typedef {{startRow: number, rowCount: number, position: number, length: number}} RowGroup
 */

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

/** Writes the bytes of `row` minus those of `previousRow`. Both are RGBA. */
function writeDifferences(row, previousRow, hasAlpha, output) {
  const {length} = row;
  let outputOffset = 0;
  for (let offset = 0; offset < length; offset += 4) {
    output[outputOffset++] = row[offset] - previousRow[offset];
    output[outputOffset++] = row[offset + 1] - previousRow[offset + 1];
    output[outputOffset++] = row[offset + 2] - previousRow[offset + 2];
    if (hasAlpha) {
      output[outputOffset++] = row[offset + 3] - previousRow[offset + 3];
    }
  }
}

/** Predicts each row from the one above, except the first, whose predecessor another worker has. */
function createScanlines(pixels, {width, hasAlpha}) {
  const rowLength = 4 * width;
  const rowCount = pixels.length / rowLength;
  const scanlineLength = 1 + (hasAlpha ? 4 : 3) * width;
  const scanlines = new Uint8Array(rowCount * scanlineLength);
  let previousRow = new Uint8ClampedArray(rowLength);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = pixels.subarray(
      rowIndex * rowLength,
      (rowIndex + 1) * rowLength,
    );
    const offset = rowIndex * scanlineLength;
    scanlines[offset] = rowIndex === 0 ? FILTER_TYPE_NONE : FILTER_TYPE_UP;
    writeDifferences(
      row,
      previousRow,
      hasAlpha,
      scanlines.subarray(offset + 1),
    );
    previousRow = row;
  }
  return scanlines;
}

/**
 * Compresses rows independently of the others, so that several workers can share an image.
 * @param {Uint8ClampedArray} pixels Whole RGBA rows.
 * @param {PngFormat} format
 * @returns {CompressedRows}
 */
export function compressPngRows(pixels, format) {
  const scanlines = createScanlines(pixels, format);
  const blocks = [];
  const deflate = new Deflate(DEFLATE_OPTIONS, (data) => blocks.push(data));
  deflate.push(scanlines);
  // A sync flush ends on a byte boundary, where the blocks of the next rows can follow.
  deflate.flush(true);
  return {
    chunk: encodeChunk('IDAT', blocks),
    rowCount: pixels.length / (4 * format.width),
    adlerSums: computeAdlerSums(scanlines),
  };
}

/**
 * Reverses `compressPngRows` for a range of columns.
 * @param {Pick<CompressedRows, 'chunk' | 'rowCount'>} rows
 * @param {PngFormat} format
 * @param {{x: number, width: number}} columns
 * @returns {Uint8ClampedArray} RGBA rows of `columns.width` pixels.
 */
export function decompressPngRows({chunk, rowCount}, format, {x, width}) {
  const {hasAlpha} = format;
  const channelCount = hasAlpha ? 4 : 3;
  const scanlineLength = 1 + channelCount * format.width;
  const blocks = chunk.subarray(CHUNK_HEADER_LENGTH, -CHUNK_CRC_LENGTH);
  const scanlines = inflateSync(concatenateBytes([blocks, EMPTY_FINAL_BLOCK]), {
    out: new Uint8Array(rowCount * scanlineLength),
  });
  const rowLength = 4 * width;
  const pixels = new Uint8ClampedArray(rowCount * rowLength);
  // Each row is the sum of the differences down to it, modulo 256.
  const row = new Uint8Array(rowLength);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    let inputOffset = rowIndex * scanlineLength + 1 + channelCount * x;
    for (let offset = 0; offset < rowLength; offset += 4) {
      row[offset] += scanlines[inputOffset++];
      row[offset + 1] += scanlines[inputOffset++];
      row[offset + 2] += scanlines[inputOffset++];
      row[offset + 3] = hasAlpha
        ? row[offset + 3] + scanlines[inputOffset++]
        : 255;
    }
    pixels.set(row, rowIndex * rowLength);
  }
  return pixels;
}

/**
 * @param {PngFormat} format
 * @returns {{appendRows: (rows: CompressedRows) => Uint8Array, rowGroups: RowGroup[]}} `appendRows`
 *   takes the rows in order, adds them to `rowGroups`, and returns the next bytes of the file, which
 *   is complete after the last row.
 */
export function createPngWriter(format) {
  const fileHeader = concatenateBytes([
    SIGNATURE,
    encodeHeader(format),
    encodeChunk('IDAT', [ZLIB_HEADER]),
  ]);
  const rowGroups = [];
  let position = fileHeader.length;
  let rowCount = 0;
  let adlerSums = INITIAL_ADLER_SUMS;
  return {
    rowGroups,
    appendRows(rows) {
      const chunks = rowCount === 0 ? [fileHeader, rows.chunk] : [rows.chunk];
      rowGroups.push({
        startRow: rowCount,
        rowCount: rows.rowCount,
        position,
        length: rows.chunk.length,
      });
      position += rows.chunk.length;
      rowCount += rows.rowCount;
      adlerSums = joinAdlerSums(adlerSums, rows.adlerSums);
      if (rowCount === format.height) {
        const checksum = encodeUint32(
          (adlerSums.weightedSum << 16) | adlerSums.sum,
        );
        chunks.push(
          encodeChunk('IDAT', [EMPTY_FINAL_BLOCK, checksum]),
          encodeChunk('IEND', []),
        );
      }
      return concatenateBytes(chunks);
    },
  };
}
