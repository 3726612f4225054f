import fc from 'fast-check';
import tinycolor from 'tinycolor2';

import {extractStops} from '../../lib/project/extract-stops';
import {paletteSchema} from '../../lib/project/schema';
import {buildStripedImage} from '../../test/builders/image';

const extractColors = (...colors) =>
  extractStops(buildStripedImage(...colors))?.map(({color}) => color);

it('orders the colors from the darkest, with similar ones adjacent', () => {
  expect(extractColors('#ffff00', '#0000ff', '#ff8000', '#8000ff')).toEqual([
    '#0000ff',
    '#8000ff',
    '#ff8000',
    '#ffff00',
  ]);
});

it('keeps a vivid color that covers 1% of a gray image', () => {
  const grays = Array.from({length: 99}, (_, index) =>
    tinycolor({r: 2 * index, g: 2 * index, b: 2 * index}).toHexString(),
  );

  expect(extractColors(...grays, '#ff0000')).toContain('#ff0000');
});

it('brightens the colors of a dark image', () => {
  expect(extractColors('#000040', '#400000')).toEqual(['#0000ff', '#ff0000']);
});

it('raises black to a visible gray', () => {
  expect(extractColors('#000000', '#ffffff')).toEqual(['#595959', '#ffffff']);
});

it('ignores transparent pixels', () => {
  expect(extractColors('#00ff0000', '#0000ff', '#ff0000')).toHaveLength(2);
});

it.each([
  ['nearly equal colors', ['#336699', '#3a6c9f']],
  ['only transparent pixels', ['#ff000000', '#0000ff00']],
])('finds no gradient in %s', (_, colors) => {
  expect(extractStops(buildStripedImage(...colors))).toBeNull();
});

it('returns valid stops for any image with two distinct colors', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^#[0-9a-f]{6}$/), {size: 'medium'}),
      (colors) => {
        const stops = extractStops(
          buildStripedImage('#000000', '#ffffff', ...colors),
        );

        expect(paletteSchema.parse({name: '', stops}).stops).toEqual(stops);
      },
    ),
    {seed: 1},
  );
});
