import {renderFrameSync, sampleImage} from '../../lib/engine/frame-render';
import {createLens, createMove} from '../../lib/project/create-project';
import {
  buildDotMove,
  buildPalette,
  buildProject,
} from '../../test/builders/project';
import {getMeanBrightness, getPixel} from '../../test/drivers/frame-metrics';
import {renderPasses} from '../../test/drivers/render-passes';

describe('the exposure of two dots, of which the heavier is in the central square', () => {
  const project = buildProject({
    moves: [
      buildDotMove({x: 0.3, y: 0.3, weight: 3}),
      buildDotMove({x: 1.5, y: 0}),
    ],
    camera: {cx: 0, cy: 0, zoom: 1},
  });
  const getExposure = () =>
    sampleImage(project, {width: 60, height: 30, sampleCount: 2048}).exposure;

  it('scales counts to 8 hits for each pixel of that square', () => {
    expect(getExposure().countScale).toBeCloseTo((8 * 30 ** 2) / (0.75 * 2048));
  });

  it('takes maxCount from a grid of 128 × 128', () => {
    expect(getExposure().maxCount / (8 * 128 ** 2)).toBeCloseTo(1, 1);
  });
});

describe('the maxCount of a uniform square, whose exact value is 8', () => {
  const camera = {cx: 0, cy: 0, zoom: 1, rotation: 0};
  const project = buildProject({
    moves: [buildDotMove({x: 0, y: 0, bends: [{type: 'square', amount: 2}]})],
    camera,
    exposureView: camera,
  });
  const measureMaxCount = (seed) =>
    sampleImage(project, {width: 8, height: 8, sampleCount: 2 ** 14, seed})
      .exposure.maxCount;

  it('is well below the largest count, which is about 7 times the mean at one hit for each cell', () => {
    expect(measureMaxCount(0) / 8).toBeLessThan(4);
  });

  it('varies by under 10% between seeds', () => {
    const maxCounts = [0, 1, 2, 3, 4, 5, 6, 7].map(measureMaxCount);

    expect(Math.max(...maxCounts) / Math.min(...maxCounts)).toBeLessThan(1.1);
  });
});

it('shows an image that lies wholly outside the central square', () => {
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

  expect(getPixel(frame, 35, 10)[0]).toBeGreaterThan(200);
});

describe('a filled square whose density rises toward one corner', () => {
  const CAMERA = {cx: 0, cy: 0, zoom: 1, rotation: 0};
  const SIZE = {width: 80, height: 80};
  const moves = [
    [-0.5, -0.5, 1],
    [0.5, -0.5, 1],
    [-0.5, 0.5, 1],
    [0.5, 0.5, 1.4],
  ].map(([c, f, weight]) => createMove({c, f, weight}));
  const buildSquare = (fields) =>
    buildProject({
      moves,
      palette: buildPalette('#ffffff', '#ffffff'),
      brightness: 1,
      camera: CAMERA,
      exposureView: CAMERA,
      ...fields,
    });
  /** Averages the 7 × 7 pixels around (x, y). */
  const getMeanRed = (frame, x, y) =>
    Array.from(
      {length: 49},
      (_, index) => getPixel(frame, x - 3 + (index % 7), y - 3 + index / 7)[0],
    ).reduce((sum, red) => sum + red) / 49;
  const renderSquare = (fields, size = SIZE) =>
    renderPasses(buildSquare(fields), {...size, passes: 100});

  it.each([
    ['panning', {camera: {...CAMERA, cx: -1}}, SIZE, [60, 20]],
    ['turning', {camera: {...CAMERA, rotation: 180}}, SIZE, [59, 59]],
    ['a wider aspect ratio', {}, {width: 160, height: 80}, [60, 20]],
  ])('keeps the color of a point after %s', (_, fields, size, position) => {
    const expectedRed = getMeanRed(renderSquare(), 20, 20);

    const red = getMeanRed(renderSquare(fields, size), ...position);

    expect(red).toBeCloseTo(expectedRed, -0.8);
  });

  it('stays well exposed after an edit moves it out of the exposure view', () => {
    const frame = renderSquare({
      lens: createLens({c: 1.9}),
      camera: {...CAMERA, cx: 1.9},
    });

    const ratio = getMeanBrightness(frame) / getMeanBrightness(renderSquare());

    expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
  });

  it('is not overexposed after a Lens turns it inside out and the camera zooms out', () => {
    const camera = {...CAMERA, zoom: 0.25};
    const fields = {
      lens: createLens({bend: {type: 'spherical', amount: 1.8}}),
      camera,
    };

    const ratio =
      getMeanBrightness(renderSquare(fields)) /
      getMeanBrightness(renderSquare({...fields, exposureView: camera}));

    expect(ratio).toBeGreaterThan(0.6);
    expect(ratio).toBeLessThan(1.4);
  });

  it('has nearly its converged brightness at 12 times the zoom and 6 passes', () => {
    const camera = {...CAMERA, cx: 0.3, zoom: 12};
    const project = buildSquare({camera, exposureView: camera});

    const [early, converged] = [6, 600].map((passes) =>
      getMeanBrightness(
        renderPasses(project, {width: 160, height: 160, passes}),
      ),
    );

    expect(Math.abs(early / converged - 1)).toBeLessThan(0.25);
  });
});
