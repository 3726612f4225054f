import {createGrid} from './grid';

/**
 * A cell's latest hits are buffered in one double: `count · COUNT_UNIT + red · RED_UNIT +
 * green · GREEN_UNIT + blue`. On Hermes that takes 50 to 100 ns for each hit, where adding to four
 * integers takes 190 to 250 ns and lowers the rate of iterations by about 30%.
 */
const COUNT_UNIT = 2 ** 45;
const RED_UNIT = 2 ** 30;
const GREEN_UNIT = 2 ** 15;
const CHANNEL_MASK = GREEN_UNIT - 1;

/** A buffer is flushed at this many hits, before a channel can exceed `CHANNEL_MASK`. */
const BUFFER_CAPACITY = 128;

/** Later flushes would overflow the 32-bit color totals, so they add only to the count. */
const MAX_COLORED_FLUSH_COUNT = 2 ** 17;

/**
 * The count and the summed color of each cell of a grid. They are exact integers up to 2²⁴ hits in
 * a cell, so the order of the hits does not matter.
 * @typedef {object} ColorSums
 * @property {number} width
 * @property {number} height
 * @property {Float64Array} buffers One for each cell.
 * @property {Uint32Array} totalOffsets Each cell's offset in `totals`, or 0 before its first flush.
 * @property {Uint32Array} totals The flushed red, green and blue, and the flush count, of the cells
 *   in the order of their first flush. The part that is never written takes no physical memory.
 * @property {number} nextTotalOffset
 * @property {Float64Array} increments What one hit adds to a buffer, by palette index.
 * @property {number} hitCount The samples inside the grid.
 * @property {number} sampleCount All samples, inside the grid or not.
 */

/**
 * @param {{width: number, height: number}} size
 * @param {{r: number, g: number, b: number}[]} colorTable
 * @param {ColorSums} [previous] Discarded sums, whose memory is reused if it suffices.
 * @returns {ColorSums}
 */
export function createColorSums({width, height}, colorTable, previous) {
  const cellCount = width * height;
  const isReused = previous?.buffers.length >= cellCount;
  return {
    width,
    height,
    buffers: isReused ? previous.buffers.fill(0) : new Float64Array(cellCount),
    totalOffsets: isReused
      ? previous.totalOffsets.fill(0)
      : new Uint32Array(cellCount),
    totals: isReused
      ? previous.totals.fill(0, 0, previous.nextTotalOffset)
      : new Uint32Array(4 * (1 + cellCount)),
    nextTotalOffset: 4,
    increments: new Float64Array(
      colorTable.map(
        ({r, g, b}) => COUNT_UNIT + r * RED_UNIT + g * GREEN_UNIT + b,
      ),
    ),
    hitCount: 0,
    sampleCount: 0,
  };
}

function flushBuffer(sums, cellIndex) {
  const {buffers, totalOffsets, totals} = sums;
  if (totalOffsets[cellIndex] === 0) {
    totalOffsets[cellIndex] = sums.nextTotalOffset;
    sums.nextTotalOffset += 4;
  }
  const buffer = buffers[cellIndex];
  const offset = totalOffsets[cellIndex];
  if (totals[offset + 3]++ < MAX_COLORED_FLUSH_COUNT) {
    totals[offset] += (buffer / RED_UNIT) & CHANNEL_MASK;
    totals[offset + 1] += (buffer / GREEN_UNIT) & CHANNEL_MASK;
    totals[offset + 2] += buffer & CHANNEL_MASK;
  }
  buffers[cellIndex] = 0;
}

/**
 * @param {ColorSums} sums
 * @param {import('./sampling/plotter').Plot} plot
 */
export function addPlot(sums, {records, sampleCount}) {
  const {buffers, increments} = sums;
  const recordCount = records.length;
  const fullBuffer = BUFFER_CAPACITY * COUNT_UNIT;
  for (let index = 0; index < recordCount; index++) {
    const record = records[index];
    const cellIndex = record >>> 8;
    const buffer = buffers[cellIndex] + increments[record & 0xff];
    buffers[cellIndex] = buffer;
    if (buffer >= fullBuffer) {
      flushBuffer(sums, cellIndex);
    }
  }
  sums.hitCount += recordCount;
  sums.sampleCount += sampleCount;
}

/**
 * @param {ColorSums} sums
 * @param {number} [startRow]
 * @param {number} [endRow] Exclusive. It can exceed the height.
 * @param {number} [blockSide] Each cell of the result sums a square of this many cells a side. The
 *   last square of a row or a column overlaps the one before it, so that it is complete.
 * @returns {import('./grid').Grid} The summed color, from 0 to 255 for each hit, and the count.
 */
export function readColorSums(
  {width, height, buffers, totalOffsets, totals},
  startRow = 0,
  endRow = height,
  blockSide = 1,
) {
  const grid = createGrid({
    width: Math.ceil(width / blockSide),
    height: Math.ceil((Math.min(endRow, height) - startRow) / blockSide),
  });
  const {values} = grid;
  const blockWidth = Math.min(blockSide, width);
  const blockHeight = Math.min(blockSide, height);
  const lastColumn = width - blockWidth;
  const cellOffsets = new Int32Array(blockWidth * blockHeight).map(
    (_, index) => width * Math.floor(index / blockWidth) + (index % blockWidth),
  );
  const cellCount = cellOffsets.length;
  for (
    let row = startRow, offset = 0;
    offset < values.length;
    row += blockSide
  ) {
    const rowStart = width * Math.min(row, height - blockHeight);
    for (let column = 0; column < width; column += blockSide, offset += 4) {
      const blockStart = rowStart + (column < lastColumn ? column : lastColumn);
      let red = 0;
      let green = 0;
      let blue = 0;
      let count = 0;
      for (let index = 0; index < cellCount; index++) {
        const cellIndex = blockStart + cellOffsets[index];
        const buffer = buffers[cellIndex];
        if (buffer > 0) {
          red += (buffer / RED_UNIT) & CHANNEL_MASK;
          green += (buffer / GREEN_UNIT) & CHANNEL_MASK;
          blue += buffer & CHANNEL_MASK;
          count += (buffer / COUNT_UNIT) | 0;
        }
        const totalOffset = totalOffsets[cellIndex];
        if (totalOffset > 0) {
          const flushCount = totals[totalOffset + 3];
          const colorScale = Math.max(1, flushCount / MAX_COLORED_FLUSH_COUNT);
          red += colorScale * totals[totalOffset];
          green += colorScale * totals[totalOffset + 1];
          blue += colorScale * totals[totalOffset + 2];
          count += BUFFER_CAPACITY * flushCount;
        }
      }
      if (count > 0) {
        values[offset] = red;
        values[offset + 1] = green;
        values[offset + 2] = blue;
        values[offset + 3] = count;
      }
    }
  }
  return grid;
}
