import {
  createFillCamera,
  createFitCamera,
  getFramingKey,
  snapToCenter,
} from '../../lib/project/framing';
import {matchApproximately} from '../../test/drivers/matchers';

const CAMERA = {cx: 9, cy: 9, zoom: 2, rotation: 0};
const TALL_SIZE = {width: 100, height: 200};
const TALL_BOUNDS = {center: {x: 3, y: 1}, radii: {x: 1, y: 4}, rotation: 0};

it('gives a wallpaper and its smaller time-lapse one key', () => {
  expect(getFramingKey({width: 1170, height: 2532})).toBe(
    getFramingKey({width: 888, height: 1920}),
  );
});

describe('createFitCamera', () => {
  it('uses the whole height of a tall image', () => {
    expect(createFitCamera(CAMERA, [TALL_BOUNDS], TALL_SIZE)).toEqual({
      cx: 3,
      cy: 1,
      zoom: 0.5,
      rotation: 0,
    });
  });

  it('covers the bounds of every frame', () => {
    const movedBounds = {...TALL_BOUNDS, center: {x: 11, y: 1}};

    expect(
      createFitCamera(CAMERA, [TALL_BOUNDS, movedBounds], TALL_SIZE),
    ).toMatchObject({cx: 7, zoom: 0.2});
  });

  it('covers a frame whose camera has turned', () => {
    const turnedBounds = {...TALL_BOUNDS, radii: {x: 4, y: 1}, rotation: 90};

    const {zoom} = createFitCamera(
      CAMERA,
      [TALL_BOUNDS, turnedBounds],
      TALL_SIZE,
    );

    expect(zoom).toBeCloseTo(0.25);
  });
});

describe('createFillCamera', () => {
  it('puts the corners on a round image', () => {
    const bounds = {...TALL_BOUNDS, radii: {x: 1, y: 1}};

    expect(createFillCamera(CAMERA, bounds, TALL_SIZE)).toMatchObject(
      matchApproximately({cx: 3, cy: 1, zoom: Math.sqrt(5)}),
    );
  });

  it('centers on an origin that is near the center of the bounds', () => {
    const bounds = {...TALL_BOUNDS, center: {x: 0.1, y: 0}};

    expect(createFillCamera(CAMERA, bounds, TALL_SIZE).cx).toBe(0);
  });

  it('keeps the zoom for a line', () => {
    const bounds = {...TALL_BOUNDS, radii: {x: 1, y: 0}};

    expect(createFillCamera(CAMERA, bounds, TALL_SIZE).zoom).toBe(2);
  });
});

it('snaps along the axes of a rotated image', () => {
  const camera = {cx: 0.01, cy: 1, zoom: 2, rotation: 90};

  expect(snapToCenter(camera, {x: 0, y: 0}, 0.02)).toMatchObject({
    camera: matchApproximately({cx: 0, cy: 1}),
    snappedAxes: ['y'],
  });
});
