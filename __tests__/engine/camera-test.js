import {createViewAffine, insetViewport} from '../../lib/engine/camera';
import {fitCamera} from '../../lib/engine/fit-camera';
import {applyAffine, createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {buildDotMove, buildProject} from '../../test/builders/project';
import {matchApproximately} from '../../test/drivers/matchers';

const CAMERA = {cx: 0, cy: 0, zoom: 1, rotation: 0};
const SIZE = {width: 200, height: 400};
const CENTER = {x: 100, y: 200};

describe('createViewAffine', () => {
  it.each([
    [
      'spans 2 world units along the shorter side, with y down',
      {},
      {x: 200, y: 250},
    ],
    ['centers on (cx, cy)', {cx: 1, cy: 0.5}, CENTER],
    ['magnifies by the zoom', {zoom: 0.5}, {x: 150, y: 225}],
    ['turns the picture clockwise', {rotation: 90}, {x: 50, y: 300}],
  ])('%s', (_, fields, expectedPoint) => {
    const viewAffine = createViewAffine({...CAMERA, ...fields}, SIZE);

    expect(applyAffine(viewAffine, {x: 1, y: 0.5})).toEqual(
      matchApproximately(expectedPoint),
    );
  });

  it('fits the image between the insets of a viewport', () => {
    const viewAffine = createViewAffine(CAMERA, insetViewport(SIZE, 50, 250));

    expect(applyAffine(viewAffine, {x: 1, y: 1})).toEqual({x: 150, y: 150});
  });

  it.each([200, 300])(
    'keeps a tenth of the height for the image between two insets of %d',
    (inset) => {
      const size = insetViewport(SIZE, inset, inset);

      const point = applyAffine(createViewAffine(CAMERA, size), {x: 1, y: 1});

      expect(point).toEqual(matchApproximately({x: 120, y: 220}));
    },
  );
});

describe('fitCamera', () => {
  const TWO_DOTS = buildProject({
    moves: [buildDotMove({x: 10, y: 3}), buildDotMove({x: 14, y: 4})],
  });

  it('centers on the image', () => {
    expect(fitCamera(TWO_DOTS)).toMatchObject({cx: 12, cy: 3.5});
  });

  it('zooms until the longer extent nearly fills the view', () => {
    const visibleWidth = 2 / fitCamera(TWO_DOTS).zoom;

    expect(visibleWidth).toBeCloseTo(4.5, 0);
  });

  it('ignores rare, far outliers', () => {
    const moves = [
      ...TWO_DOTS.moves,
      buildDotMove({x: 9000, y: 0, weight: 0.01}),
    ];

    expect(fitCamera(buildProject({moves})).zoom).toBeGreaterThan(0.3);
  });

  it('keeps the zoom for a single dot', () => {
    const project = buildProject({
      moves: [buildDotMove({x: 5, y: 0})],
      camera: {...CAMERA, zoom: 2},
    });

    expect(fitCamera(project)).toMatchObject({cx: 5, zoom: 2});
  });

  it('returns null if every point escapes', () => {
    const moves = [
      createMove({id: 'move-1', ...createSimilarity({scale: 100})}),
    ];

    expect(fitCamera(buildProject({moves}))).toBeNull();
  });
});
