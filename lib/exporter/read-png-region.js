import pMap from 'p-map';

import {requestDecompressPngRows} from '../workers/requests';

/** @typedef {{x: number, y: number, width: number, height: number}} PixelRegion */

/**
 * Decodes part of a PNG that `writeOutput` wrote. Besides the result, only one row group for each
 * worker is in memory at a time.
 * @param {import('../app-services').AppServices} services
 * @param {object} png
 * @param {string} png.path
 * @param {import('../formats/png').PngFormat} png.format
 * @param {import('../formats/png').RowGroup[]} png.rowGroups
 * @param {PixelRegion} region Inside the image.
 * @param {AbortSignal} [signal]
 * @returns {Promise<import('../service-types').Frame>}
 */
export async function readPngRegion(services, png, region, signal) {
  const {fileSystem, workerPool} = services;
  const {path, format, rowGroups} = png;
  const {x, y, width, height} = region;
  const rowLength = 4 * width;
  const pixels = new Uint8ClampedArray(rowLength * height);

  async function readGroup({startRow, rowCount, position, length}) {
    const chunk = await fileSystem.readBytes(path, {position, length});
    const reply = await requestDecompressPngRows(
      workerPool,
      {rows: {chunk, rowCount}, format, columns: {x, width}},
      signal,
    );
    const firstRow = Math.max(startRow, y);
    pixels.set(
      reply.pixels.subarray(
        rowLength * (firstRow - startRow),
        rowLength * (y + height - startRow),
      ),
      rowLength * (firstRow - y),
    );
  }

  const visibleGroups = rowGroups.filter(
    ({startRow, rowCount}) => startRow < y + height && startRow + rowCount > y,
  );
  await pMap(visibleGroups, readGroup, {concurrency: workerPool.workerCount});
  return {width, height, pixels};
}
