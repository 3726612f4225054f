import {createBend} from '../../lib/engine/bends';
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

describe('at the limits of a project', () => {
  const FOUR_BENDS = ['linear', 'swirl', 'julia', 'elliptic'].map((type) => ({
    ...createBend(type),
    amount: 0.25,
  }));
  const buildMoves = (moveCount, fields) =>
    buildProject({moveCount}).moves.map((move) => ({...move, ...fields}));
  // (0.8, 0) is the fixed point of the first Move, so it is in the picture at any zoom.
  const buildCamera = (zoom) => ({cx: 0.8, cy: 0, zoom});

  it.each([
    ['12 Moves of 4 bends', {moves: buildMoves(12, {bends: FOUR_BENDS})}],
    [
      '12 Moves and 24 symmetric copies',
      {moveCount: 12, symmetry: 12, isMirrored: true},
    ],
    ['all weights at 0.01', {moves: buildMoves(3, {weight: 0.01})}],
    ['x arrows of length 0', {moves: buildMoves(3, {a: 0, d: 0})}],
    ['zoom 0.05', {camera: buildCamera(0.05)}],
    ['zoom 100', {camera: buildCamera(100)}],
  ])('draws more than a dot with %s', (_, fields) => {
    const {exposure} = renderFrameSync(buildProject(fields), {
      width: 64,
      height: 64,
      sampleCount: 200000,
    });

    expect(exposure.coverage).toBe('normal');
  });
});

describe('the exposure of two dots, of which the heavier is in the central square', () => {
  const project = buildProject({
    moves: [
      buildDotMove({x: 0.3, y: 0.3, weight: 3}),
      buildDotMove({x: 1.5, y: 0}),
    ],
    camera: {cx: 0, cy: 0, zoom: 1},
  });
  const getExposure = () =>
    renderFrameSync(project, {width: 60, height: 30, sampleCount: 2048})
      .exposure;

  it('scales counts to 8 hits for each pixel of that square', () => {
    expect(getExposure().countScale).toBeCloseTo((8 * 30 ** 2) / (0.75 * 2048));
  });

  it('takes maxCount from a grid of 128 × 128', () => {
    expect(getExposure().maxCount).toBe(8 * 128 ** 2);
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
