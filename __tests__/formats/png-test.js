import {inflateSync} from 'node:zlib';

import fc from 'fast-check';

import {compressPngRows, createPngWriter} from '../../lib/formats/png';

const WIDTH = 8;

function extractImageData(file) {
  const chunks = [];
  for (
    let offset = 8;
    offset < file.length;
    offset += 12 + file.readUInt32BE(offset)
  ) {
    if (file.toString('latin1', offset + 4, offset + 8) === 'IDAT') {
      chunks.push(
        file.subarray(offset + 8, offset + 8 + file.readUInt32BE(offset)),
      );
    }
  }
  return Buffer.concat(chunks);
}

it('joins separately compressed rows into a stream whose checksum zlib accepts', () => {
  const rowArbitrary = fc
    .nat(255)
    .chain((max) =>
      fc.uint8ClampedArray({max, minLength: 4 * WIDTH, maxLength: 4 * WIDTH}),
    );
  const property = fc.property(
    fc.array(rowArbitrary, {minLength: 1}),
    (rows) => {
      const format = {width: WIDTH, height: rows.length, hasAlpha: true};
      const writer = createPngWriter(format);

      const file = Buffer.concat(
        rows.map((row) => writer.appendRows(compressPngRows(row, format))),
      );

      const expectedScanlines = Buffer.from(rows.flatMap((row) => [0, ...row]));
      expect(inflateSync(extractImageData(file)).toString('hex')).toBe(
        expectedScanlines.toString('hex'),
      );
    },
  );
  fc.assert(property, {seed: 1});
});
