import {addBatch, createHistogram} from '../../lib/engine/histogram';
import {createColorTable} from '../../lib/engine/palette';
import {createFullBand} from '../../lib/engine/plotter';
import {createTone, toneMapRows} from '../../lib/engine/tone-mapping';
import {buildPalette, buildProject} from '../../test/builders/project';
import {getPixel} from '../../test/drivers/frame-metrics';

const SIZE = {width: 5, height: 5};
const CENTER_PIXEL_INDEX = 12;

/** With these, 3 hits give alpha = log(4) / log(16) = 0.5 at brightness 1 and gamma 1. */
const EXPOSURE = {countScale: 1, maxCount: 15};

function createCenterHistogram(paletteIndices, batchCount = 1) {
  const histogram = createHistogram(
    createFullBand(SIZE),
    buildPalette('#c86428', '#0000f0'),
  );
  const records = new Int32Array(paletteIndices).map(
    (paletteIndex) => 256 * CENTER_PIXEL_INDEX + paletteIndex,
  );
  for (let index = 0; index < batchCount; index++) {
    addBatch(histogram, {
      records,
      sampleCount: records.length,
      densityRecords: [],
      densitySampleCount: 0,
    });
  }
  return histogram;
}

function toneMapFrame(
  histogram,
  {exposure = EXPOSURE, isTransparent, isFiltered, ...fields} = {},
) {
  const tone = createTone(
    buildProject({brightness: 1, gamma: 1, ...fields}),
    exposure,
    isTransparent,
  );
  return {
    ...SIZE,
    pixels: toneMapRows(histogram, tone, {startRow: 0, endRow: 5, isFiltered}),
  };
}

describe('toneMapRows', () => {
  it.each([
    ['scales the color by the logarithm of the count', {}, [100, 50, 20, 255]],
    [
      'multiplies alpha by the brightness',
      {brightness: 0.5},
      [50, 25, 10, 255],
    ],
    [
      'raises alpha to 1 / gamma',
      {brightness: 0.5, gamma: 2},
      [100, 50, 20, 255],
    ],
    ['clips each channel at 255', {brightness: 4}, [255, 200, 80, 255]],
    [
      'blends with the background',
      {background: '#0000c8'},
      [100, 50, 120, 255],
    ],
    [
      'gives straight alpha without a background',
      {isTransparent: true, brightness: 0.8},
      [200, 100, 40, 102],
    ],
  ])('%s', (_, options, expectedPixel) => {
    const frame = toneMapFrame(createCenterHistogram([0, 0, 0]), options);

    expect(getPixel(frame, 2, 2)).toEqual(expectedPixel);
  });

  it('falls in a straight line below half a hit at the reference density', () => {
    // Half a hit has an alpha of 1, and this pixel has a quarter of that.
    const frame = toneMapFrame(createCenterHistogram([0]), {
      exposure: {countScale: 0.125, maxCount: 0.5},
      gamma: 4,
    });

    expect(getPixel(frame, 2, 2)).toEqual([50, 25, 10, 255]);
  });

  it('uses the mean color of the hits', () => {
    const frame = toneMapFrame(createCenterHistogram([0, 255]), {
      exposure: {countScale: 1, maxCount: 2},
    });

    expect(getPixel(frame, 2, 2)).toEqual([100, 50, 140, 255]);
  });

  it('shows the background where nothing was plotted', () => {
    const frame = toneMapFrame(createCenterHistogram([0]), {
      background: '#102030',
      isFiltered: true,
    });

    expect(getPixel(frame, 4, 2)).toEqual([16, 32, 48, 255]);
  });

  // 32-bit sums overflow before this count. The reference suite goes on to 10⁹ hits.
  it('keeps the color of a pixel with 3 · 10⁷ hits', () => {
    const histogram = createCenterHistogram(new Int32Array(1e6), 30);

    const frame = toneMapFrame(histogram, {
      exposure: {countScale: 1, maxCount: 3e7},
    });

    expect(getPixel(frame, 2, 2)).toEqual([200, 100, 40, 255]);
  });

  it('blurs a pixel with few samples more than one with many', () => {
    const getFilteredRed = (hitCount) => {
      const histogram = createCenterHistogram(new Int32Array(hitCount));
      return getPixel(
        toneMapFrame(histogram, {
          exposure: {countScale: 1, maxCount: hitCount},
          isFiltered: true,
        }),
        2,
        2,
      )[0];
    };

    expect(getFilteredRed(1)).toBeLessThan(getFilteredRed(1000) / 2);
  });
});

it('interpolates a palette to 256 steps', () => {
  const table = createColorTable(buildPalette('#000000', '#ff0000').stops);

  expect(table.map(({r}) => r)).toEqual([...Array(256).keys()]);
});
