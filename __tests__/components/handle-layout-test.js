import fc from 'fast-check';

import {createDefaultLayout} from '../../lib/components/handles/handle-layout';
import {createHandleView} from '../../lib/components/handles/handle-view';
import {insetViewport} from '../../lib/engine/camera';
import {createSimilarity} from '../../lib/math/affine';
import {createPolarVector, getDistance} from '../../lib/math/vector';
import {matchApproximately} from '../../test/drivers/matchers';

/** The canvas of a 360 × 640 phone with a sheet open, which is the smallest, and of a larger one. */
const SIZES = [
  insetViewport({width: 360, height: 640}, 84, 368),
  insetViewport({width: 390, height: 844}, 108, 190),
];

const axisArbitrary = fc
  .tuple(
    fc.constantFrom(0, 0.01, 0.1, 0.5, 1, 3, 10),
    fc.integer({min: 0, max: 71}),
  )
  .map(([length, step]) => createPolarVector(length, (step * Math.PI) / 36));

const sceneArbitrary = fc.record({
  xAxis: axisArbitrary,
  yAxis: axisArbitrary,
  origin: axisArbitrary,
  zoom: fc.constantFrom(0.05, 0.5, 1, 8, 100),
  rotation: fc.constantFrom(0, 33, 180),
  size: fc.constantFrom(...SIZES),
});

function assertForAnyAffine(assertHandles) {
  const property = fc.property(
    sceneArbitrary,
    ({xAxis, yAxis, origin, zoom, rotation, size}) => {
      const affine = {
        a: xAxis.x,
        d: xAxis.y,
        b: yAxis.x,
        e: yAxis.y,
        c: origin.x,
        f: origin.y,
      };
      const view = createHandleView({cx: 0, cy: 0, zoom, rotation}, size);
      assertHandles(Object.values(createDefaultLayout(affine, view)), size);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 5000});
}

it('draws an affine at its true size and position if that is usable', () => {
  const view = createHandleView(
    {cx: 0, cy: 0, zoom: 1, rotation: 0},
    insetViewport({width: 400, height: 800}, 0, 0),
  );

  const layout = createDefaultLayout(
    createSimilarity({scale: 0.4, x: 0.1}),
    view,
  );

  expect(layout).toEqual({
    origin: matchApproximately({x: 220, y: 400}),
    x: matchApproximately({x: 300, y: 400}),
    y: matchApproximately({x: 220, y: 480}),
    corner: matchApproximately({x: 300, y: 480}),
  });
});

it('keeps every handle on the visible canvas, at any zoom and arrow length', () => {
  assertForAnyAffine((handles, {width, height, viewport}) => {
    const isOutside = ({x, y}) =>
      !(
        x > 16 &&
        x < width - 16 &&
        y > viewport.top * height &&
        y < viewport.bottom * height
      );

    expect(handles.filter(isOutside)).toEqual([]);
  });
});

it('keeps the handles a touch target apart, at any zoom and arrow length', () => {
  assertForAnyAffine((handles) => {
    const distances = handles.flatMap((handle, index) =>
      handles.slice(0, index).map((other) => getDistance(handle, other)),
    );

    expect(Math.min(...distances)).toBeGreaterThan(43);
  });
});
