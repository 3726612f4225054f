import tinycolor from 'tinycolor2';

import {
  computeAlpha,
  LINEAR_COUNT_THRESHOLD,
} from '../../lib/engine/tone-curve';
import {toneMapGrid} from '../../lib/engine/tone-mapping';
import {buildGrid, buildTone, getCounts} from '../../test/builders/grid';

function toneMapPixel(fields, {count = 3, color = [200, 100, 40]} = {}) {
  const density = buildGrid(
    {width: 1, height: 1},
    () => count,
    () => color,
  );
  const [r, g, b, alpha] = toneMapGrid(density, buildTone(fields)).values;
  return {
    rgb: [r, g, b].map(Math.round),
    alpha,
    ...tinycolor({r, g, b}).toHsl(),
  };
}

it.each([
  ['scales the color by the logarithm of the count', {}, [100, 50, 20]],
  ['multiplies alpha by the brightness', {brightness: 0.5}, [50, 25, 10]],
  ['raises alpha to 1 / gamma', {brightness: 0.5, gamma: 2}, [100, 50, 20]],
  [
    'darkens a shadow with contrast',
    {brightness: 0.4, contrast: 2},
    [16, 8, 3],
  ],
  [
    'brightens a light tone with contrast',
    {brightness: 1.2, contrast: 2},
    [144, 72, 29],
  ],
  ['gives the luma at a saturation of 0', {saturation: 0}, [58, 58, 58]],
  [
    'moves each channel from the luma with saturation',
    {saturation: 1.5},
    [121, 46, 1],
  ],
])('%s', (_, fields, expectedRgb) => {
  expect(toneMapPixel(fields).rgb).toEqual(expectedRgb);
});

it('follows the tone curve beyond its table', () => {
  const {alpha} = toneMapPixel({maxCount: 1e12}, {count: 1e6});

  expect(alpha).toBeCloseTo(0.5, 4);
});

it('keeps a faint veil on the gamma curve', () => {
  const {alpha} = toneMapPixel({gamma: 4}, {count: 0.1});

  expect(alpha).toBeCloseTo((Math.log(1.1) / Math.log(16)) ** 0.25, 2);
});

it('falls in a straight line below the threshold', () => {
  const tone = buildTone({gamma: 4, maxCount: LINEAR_COUNT_THRESHOLD});

  expect(computeAlpha(tone, LINEAR_COUNT_THRESHOLD / 4)).toBeCloseTo(0.25);
});

it('keeps the hue of a color that saturation drives out of range', () => {
  expect(toneMapPixel({saturation: 2}).h).toBeCloseTo(toneMapPixel().h, 0);
});

describe.each([
  ['sky blue', [0x92, 0xcd, 0xfe], 207.2],
  ['red', [255, 40, 10], 7.3],
])('a highlight in %s', (_, color, expectedHue) => {
  const highlights = [1, 1.5, 3, 10].map((brightness) =>
    toneMapPixel({brightness}, {count: 15, color}),
  );

  it('keeps its hue', () => {
    highlights.forEach(({h}) => expect(h).toBeCloseTo(expectedHue, -0.5));
  });

  it('becomes ever lighter, toward white', () => {
    const lightnesses = highlights.map(({l}) => l);

    expect(lightnesses).toEqual([...new Set(lightnesses)].sort());
    expect(lightnesses.at(-1)).toBeGreaterThan(0.95);
  });
});

describe('ink on white', () => {
  function getInkColor(count, color) {
    const {rgb, alpha} = toneMapPixel(
      {blendMode: 'subtractive'},
      {count, color},
    );
    return rgb.map((value) => value + 255 * (1 - alpha));
  }

  it.each([[[200, 100, 40]], [[255, 255, 255]]])(
    'darkens with density in the color %j',
    (color) => {
      const [sparse, dense] = [3, 15].map((count) => getInkColor(count, color));

      dense.forEach((value, channel) =>
        expect(value).toBeLessThan(0.85 * sparse[channel]),
      );
    },
  );

  it('shows the palette color', () => {
    const [red, green, blue] = getInkColor(3, [0, 0, 255]);

    expect(Math.max(red, green)).toBeLessThan(blue / 4);
  });
});

it('anti-aliases a pixel that a dense area barely covers', () => {
  const density = buildGrid({width: 3, height: 3}, (x) => [0, 99, 9999][x]);

  const alphas = getCounts(toneMapGrid(density, buildTone({maxCount: 9999})));

  // The tone curve alone gives the middle pixel 0.5, although it is only 1% covered.
  expect(alphas[4]).toBeLessThan(0.3);
  expect(alphas[5]).toBeCloseTo(1);
});

it('fades the corners with a vignette, and keeps the center', () => {
  const size = {width: 41, height: 21};
  const viewport = {...size, x: 20.5, y: 10.5};

  const alphas = getCounts(
    toneMapGrid(
      buildGrid(size, () => 15),
      buildTone({vignette: 0.75}),
      viewport,
    ),
  );

  expect(alphas[0]).toBeCloseTo(0.25);
  expect(alphas[10 * 41 + 20]).toBeCloseTo(1);
});
