import {createDitherer} from '../../lib/formats/dither';
import {createGifPalette} from '../../lib/formats/gif';

const SIDE = 8;

const buildFrame = (color) => ({
  width: SIDE,
  height: SIDE,
  pixels: Uint8ClampedArray.from(
    Array(SIDE * SIDE)
      .fill([...color, 255])
      .flat(),
  ),
});

it('mixes two entries in the proportion of the color between them', () => {
  const ditherFrame = createDitherer([
    [0, 0, 0],
    [40, 40, 40],
    [255, 0, 0],
  ]);

  const indices = ditherFrame(buildFrame([10, 10, 10]));

  expect(Array.from(indices).sort()).toEqual([
    ...Array(48).fill(0),
    ...Array(16).fill(1),
  ]);
});

it('keeps the background exact', () => {
  const ditherFrame = createDitherer([
    [16, 32, 48],
    [17, 33, 49],
  ]);

  expect(new Set(ditherFrame(buildFrame([16, 32, 48])))).toEqual(new Set([0]));
});

it('keeps every level of a dark gradient, although the palette skips most', () => {
  const levels = Array.from({length: 60}, (_, level) => level);
  const frames = [...levels, 64].map((level) =>
    buildFrame([level / 4, level / 2, level]),
  );
  const palette = createGifPalette(
    frames.map(({pixels}) => pixels),
    '#000000',
  );
  const ditherFrame = createDitherer(palette);

  const errors = levels.map((level) => {
    const blueSum = ditherFrame(frames[level]).reduce(
      (sum, index) => sum + palette[index][2],
      0,
    );
    return Math.abs(blueSum / SIDE ** 2 - level);
  });

  expect(palette.length).toBeLessThan(30);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});
