import {createBend} from '../../lib/engine/bends';
import {renderFrameSync} from '../../lib/engine/frame-render';
import {
  buildDotMove,
  buildPalette,
  buildProject,
} from '../../test/builders/project';
import {getPixel} from '../../test/drivers/frame-metrics';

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
  // (0.8, 0) is the fixed point of the first Move, so it is in the image at any zoom.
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

  expect(getPixel(frame, 35, 10)).toEqual([255, 255, 255, 255]);
});
