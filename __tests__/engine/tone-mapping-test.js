import {renderFrameSync} from '../../lib/engine/frame-render';
import {addBatch, createHistogram} from '../../lib/engine/histogram';
import {createColorTable} from '../../lib/engine/palette';
import {createFullBand} from '../../lib/engine/plotter';
import {createTone, toneMapRows} from '../../lib/engine/tone-mapping';
import {buildDotMove, buildPalette, buildProject} from '../../test/builders';
import {getPixel} from '../../test/frame-metrics';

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

  it('keeps the color of a pixel with 10⁹ hits', () => {
    const histogram = createCenterHistogram(new Int32Array(1e6), 1000);

    const frame = toneMapFrame(histogram, {
      exposure: {countScale: 1, maxCount: 1e9},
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

describe('coverage', () => {
  it.each([
    ['normal', {}],
    ['empty', {camera: {cx: 50, cy: 0, zoom: 1}}],
    ['collapsed', {moves: [buildDotMove({x: 0.2, y: 0.1})]}],
  ])('is reported as %s', (expectedCoverage, fields) => {
    const {exposure} = renderFrameSync(buildProject(fields), {
      width: 32,
      height: 32,
      sampleCount: 5000,
    });

    expect(exposure.coverage).toBe(expectedCoverage);
  });
});

it('shows a picture that lies wholly outside the central square', () => {
  const project = buildProject({
    moves: [buildDotMove({x: 1.55, y: 0.05})],
    camera: {cx: 0, cy: 0, zoom: 1},
    palette: buildPalette('#ffffff', '#ffffff'),
  });

  const {frame} = renderFrameSync(project, {
    width: 40,
    height: 20,
    sampleCount: 1000,
  });

  expect(getPixel(frame, 35, 10)).toEqual([255, 255, 255, 255]);
});

it('interpolates a palette to 256 steps', () => {
  const table = createColorTable(buildPalette('#000000', '#ff0000').stops);

  expect(table.map(({r}) => r)).toEqual([...Array(256).keys()]);
});
