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

/** A flush carries this amount from each channel that has reached it, and leaves the remainder. */
const CARRY_UNIT = 2 ** 14;

/** A buffer is flushed at this many hits, before a channel can exceed `CHANNEL_MASK`. */
const BUFFER_CAPACITY = 64;

/** The largest value of a 16-bit total. */
const MAX_FLUSH_COUNT = 0xffff;

/**
 * The count and the summed color of each cell of a grid, in 16 bytes for each cell. They are exact
 * integers, so the order of the hits does not matter.
 * @typedef {object} ColorSums
 * @property {number} width
 * @property {number} height
 * @property {Float64Array} buffers One for each cell.
 * @property {Uint16Array} totals Each cell's carries of red, green and blue, and its flush count.
 * @property {Map<number, number[]>} overflows The earlier `totals` of the few cells that have
 *   exceeded `MAX_FLUSH_COUNT`, by cell index.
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
    totals: isReused ? previous.totals.fill(0) : new Uint16Array(4 * cellCount),
    overflows: new Map(),
    increments: new Float64Array(
      colorTable.map(
        ({r, g, b}) => COUNT_UNIT + r * RED_UNIT + g * GREEN_UNIT + b,
      ),
    ),
    hitCount: 0,
    sampleCount: 0,
  };
}

function moveTotalsToOverflow({totals, overflows}, cellIndex) {
  const cellTotals = totals.subarray(4 * cellIndex, 4 * cellIndex + 4);
  const overflow = overflows.get(cellIndex) ?? [0, 0, 0, 0];
  overflows.set(
    cellIndex,
    overflow.map((total, channel) => total + cellTotals[channel]),
  );
  cellTotals.fill(0);
}

function flushBuffer(sums, cellIndex) {
  const {buffers, totals} = sums;
  const offset = 4 * cellIndex;
  if (totals[offset + 3] === MAX_FLUSH_COUNT) {
    moveTotalsToOverflow(sums, cellIndex);
  }
  const buffer = buffers[cellIndex];
  const redCarry = (buffer / (CARRY_UNIT * RED_UNIT)) & 1;
  const greenCarry = (buffer / (CARRY_UNIT * GREEN_UNIT)) & 1;
  const blueCarry = (buffer / CARRY_UNIT) & 1;
  totals[offset] += redCarry;
  totals[offset + 1] += greenCarry;
  totals[offset + 2] += blueCarry;
  totals[offset + 3]++;
  buffers[cellIndex] -=
    BUFFER_CAPACITY * COUNT_UNIT +
    CARRY_UNIT * (redCarry * RED_UNIT + greenCarry * GREEN_UNIT + blueCarry);
}

/**
 * Adds the records from `startIndex` on, up to the first that fills its buffer, and returns the
 * index of that one. The flush is left to the caller, since a call in this loop triples its time on V8.
 */
function bufferRecords({buffers, increments}, records, startIndex) {
  const recordCount = records.length;
  const fullBuffer = BUFFER_CAPACITY * COUNT_UNIT;
  for (let index = startIndex; index < recordCount; index++) {
    const record = records[index];
    const cellIndex = record >>> 8;
    const buffer = buffers[cellIndex] + increments[record & 0xff];
    buffers[cellIndex] = buffer;
    if (buffer >= fullBuffer) {
      return index;
    }
  }
  return recordCount;
}

/**
 * @param {ColorSums} sums
 * @param {import('./sampling/plotter').Plot} plot
 */
export function addPlot(sums, {records, sampleCount}) {
  const recordCount = records.length;
  let index = bufferRecords(sums, records, 0);
  while (index < recordCount) {
    flushBuffer(sums, records[index] >>> 8);
    index = bufferRecords(sums, records, index + 1);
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
  {width, height, buffers, totals, overflows},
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
  const hasOverflows = overflows.size > 0;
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
        const totalOffset = 4 * cellIndex;
        const flushCount = totals[totalOffset + 3];
        if (flushCount > 0) {
          red += CARRY_UNIT * totals[totalOffset];
          green += CARRY_UNIT * totals[totalOffset + 1];
          blue += CARRY_UNIT * totals[totalOffset + 2];
          count += BUFFER_CAPACITY * flushCount;
          const overflow = hasOverflows && overflows.get(cellIndex);
          if (overflow) {
            red += CARRY_UNIT * overflow[0];
            green += CARRY_UNIT * overflow[1];
            blue += CARRY_UNIT * overflow[2];
            count += BUFFER_CAPACITY * overflow[3];
          }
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
