import {createViewAffine} from '../../lib/engine/camera';
import {applyAffine} from '../../lib/math/affine';
import {AFFINE_PROPERTIES, flipAxis} from '../../lib/project/affine-edits';
import {moveCamera} from '../../lib/project/camera-edits';
import {
  findWidestGapCenter,
  insertStop,
  moveStop,
  reverseStops,
} from '../../lib/project/stop-edits';
import {matchApproximately} from '../../test/drivers/matchers';

describe('affine properties', () => {
  const AFFINE = {a: 2, b: 0, c: 5, d: 0, e: 1, f: 6};

  it.each([
    ['affine', 'positionX', 9, {c: 9}],
    ['affine', 'positionY', 9, {f: 9}],
    ['affine', 'rotation', 90, {a: 0, d: 2, b: -1, e: 0}],
    ['affine', 'size', 3, {a: 4, e: 2}],
    ['x', 'positionY', 3, {d: 3}],
    ['x', 'rotation', -90, {a: 0, d: -2}],
    ['y', 'size', 4, {e: 4}],
  ])('sets the %s %s to %p', (part, property, value, expectedChanges) => {
    const affine = AFFINE_PROPERTIES[part][property].setValue(AFFINE, value);

    expect(affine).toEqual(matchApproximately({...AFFINE, ...expectedChanges}));
  });

  it('grows an axis of length 0 perpendicular to the other', () => {
    const affine = AFFINE_PROPERTIES.x.size.setValue({...AFFINE, a: 0}, 2);

    expect(affine).toEqual(matchApproximately(AFFINE));
  });

  it('flips one axis', () => {
    expect(flipAxis(AFFINE, 'y')).toEqual(
      matchApproximately({...AFFINE, e: -1}),
    );
  });
});

describe('stop edits', () => {
  const STOPS = [
    {pos: 0, color: '#000000'},
    {pos: 0.2, color: '#c80000'},
    {pos: 0.4, color: '#00ff00'},
    {pos: 1, color: '#0000ff'},
  ];

  it("inserts a stop with the gradient's color there", () => {
    expect(insertStop(STOPS, 0.1).stops[1]).toEqual({
      pos: 0.1,
      color: '#640000',
    });
  });

  it('moves a stop past its neighbor', () => {
    expect(moveStop(STOPS, 1, 0.7)).toEqual({
      stops: [STOPS[0], STOPS[2], {...STOPS[1], pos: 0.7}, STOPS[3]],
      stopIndex: 2,
    });
  });

  it('keeps the edge stop last when another is dragged beyond it', () => {
    expect(moveStop(STOPS, 1, 1.5).stops[3]).toEqual(STOPS[3]);
  });

  it('reverses the gradient', () => {
    expect(reverseStops(STOPS, 0).stops).toEqual([
      {pos: 0, color: '#0000ff'},
      {pos: 0.6, color: '#00ff00'},
      {pos: 0.8, color: '#c80000'},
      {pos: 1, color: '#000000'},
    ]);
  });

  it('finds the middle of the widest gap', () => {
    expect(findWidestGapCenter(STOPS)).toBeCloseTo(0.7);
  });
});

describe('moveCamera', () => {
  const CAMERA = {cx: 0, cy: 0, zoom: 1, rotation: 0};
  const SIZE = {width: 200, height: 400};
  const CENTER = {x: 100, y: 200};
  const PINCH = {from: CENTER, to: CENTER, scale: 1, angle: 0};

  it('puts the world point of `from` at `to`', () => {
    const to = {x: 30, y: 70};

    const camera = moveCamera(CAMERA, SIZE, {
      from: {x: 200, y: 200},
      to,
      scale: 3,
      angle: 1,
    });

    expect(applyAffine(createViewAffine(camera, SIZE), {x: 1, y: 0})).toEqual(
      matchApproximately(to),
    );
  });

  it.each([
    [1000, 100],
    [0.001, 0.05],
  ])('limits a pinch by %p to the zoom %p', (scale, expectedZoom) => {
    expect(moveCamera(CAMERA, SIZE, {...PINCH, scale}).zoom).toBe(expectedZoom);
  });

  it('ignores the slight rotation of a pinch', () => {
    expect(moveCamera(CAMERA, SIZE, {...PINCH, angle: 0.05}).rotation).toBe(0);
  });
});
