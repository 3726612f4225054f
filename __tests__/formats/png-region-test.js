import fc from 'fast-check';

import {readPngRegion} from '../../lib/exporter/read-png-region';
import {compressPngRows, createPngWriter} from '../../lib/formats/png';
import {handleRequest} from '../../lib/workers/handle-request';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';

const WIDTH = 12;
const GROUP_ROW_COUNTS = [4, 1, 6, 4];
const HEIGHT = 15;

const workerPool = {
  workerCount: 2,
  sendRequest: async (request) => handleRequest(request),
};

async function writePng(pixels, hasAlpha) {
  const fileSystem = createMemoryFileSystem();
  const path = `${fileSystem.cachesDirectory}/image.png`;
  const format = {width: WIDTH, height: HEIGHT, hasAlpha};
  const {appendRows, rowGroups} = createPngWriter(format);
  let offset = 0;
  for (const rowCount of GROUP_ROW_COUNTS) {
    const rows = pixels.subarray(offset, offset + 4 * WIDTH * rowCount);
    await fileSystem.appendBytes(
      path,
      appendRows(compressPngRows(rows, format)),
    );
    offset += rows.length;
  }
  return {fileSystem, png: {path, format, rowGroups}};
}

/** Generates a start and a length within `side`. */
const generateRange = (side) =>
  fc
    .nat(side - 1)
    .chain((start) =>
      fc.tuple(fc.constant(start), fc.integer({min: 1, max: side - start})),
    );

it.each([true, false])(
  'reads back the pixels of any region when hasAlpha is %s',
  async (hasAlpha) => {
    const length = 4 * WIDTH * HEIGHT;
    const property = fc.asyncProperty(
      fc.uint8ClampedArray({minLength: length, maxLength: length}),
      generateRange(WIDTH),
      generateRange(HEIGHT),
      async (pixels, [x, width], [y, height]) => {
        const {fileSystem, png} = await writePng(pixels, hasAlpha);
        const region = {x, y, width, height};

        const frame = await readPngRegion(
          {fileSystem, workerPool},
          png,
          region,
        );

        const expectedPixels = pixels
          .map((value, index) => (hasAlpha || index % 4 < 3 ? value : 255))
          .filter((_, index) => {
            const column = Math.floor(index / 4) % WIDTH;
            const row = Math.floor(index / 4 / WIDTH);
            return (
              column >= x && column < x + width && row >= y && row < y + height
            );
          });
        expect(frame).toEqual({width, height, pixels: expectedPixels});
      },
    );
    await fc.assert(property, {seed: 1});
  },
);

it('reads only the row groups of the region', async () => {
  const pixels = new Uint8ClampedArray(4 * WIDTH * HEIGHT);
  const {fileSystem, png} = await writePng(pixels, false);
  jest.spyOn(fileSystem, 'readBytes');
  const region = {x: 0, y: 4, width: WIDTH, height: 7};

  await readPngRegion({fileSystem, workerPool}, png, region);

  expect(fileSystem.readBytes).toHaveBeenCalledTimes(2);
});
