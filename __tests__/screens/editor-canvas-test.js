import {screen} from '@testing-library/react-native';

import {createSimilarity} from '../../lib/math/affine';
import {createLens, createMove} from '../../lib/project/create-project';
import {buildDotMove} from '../../test/builders/project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {
  dragOnCanvas,
  getHandlePosition,
  renderEditor,
} from '../../test/drivers/editor';
import {matchApproximately} from '../../test/drivers/matchers';
import {dragPointers, pressControl} from '../../test/drivers/touch';
import {createTestServices} from '../../test/fakes/services';

/** Points for each world unit. */
const VIEW_SCALE = 195;

const MOVE = createMove({id: 'move-1', ...createSimilarity({scale: 0.4})});
const OTHER_MOVE = createMove({
  id: 'move-2',
  ...createSimilarity({scale: 0.4, x: -0.6, y: -0.8}),
});

const renderCanvas = (moveFields, options) =>
  renderEditor({moves: [{...MOVE, ...moveFields}, OTHER_MOVE]}, options);

const dragHandle = (testID, x, y) =>
  dragOnCanvas(getHandlePosition(testID), {
    x: x * VIEW_SCALE,
    y: y * VIEW_SCALE,
  });

const expectFirstMove = (services, fields) =>
  expectSavedProject(services, {moves: [matchApproximately(fields), {}]});

const queryOverlay = (testID) =>
  screen.queryByTestId(testID, {includeHiddenElements: true});

describe('Shape mode', () => {
  it('moves an affine by its origin', async () => {
    const services = await renderCanvas();

    await dragHandle('handle-origin', 0.2, -0.1);

    await expectFirstMove(services, {a: 0.4, c: 0.2, f: -0.1});
  });

  it('does not jump to a pointer that lands beside the handle', async () => {
    const services = await renderCanvas();
    const {x, y} = getHandlePosition('handle-origin');

    await dragOnCanvas({x: x - 15, y: y - 15}, {x: 0.2 * VIEW_SCALE, y: 0});

    await expectFirstMove(services, {c: 0.2, f: 0});
  });

  it('rotates and scales one axis by its tip', async () => {
    const services = await renderCanvas();

    await dragHandle('handle-x', 0.1, -0.2);

    await expectFirstMove(services, {a: 0.5, d: -0.2, b: 0, e: 0.4});
  });

  it('keeps the tip of a magnified arrow under the pointer', async () => {
    await renderCanvas({a: 0.05, e: 0.05});
    const from = getHandlePosition('handle-x');

    await dragOnCanvas(from, {x: 40, y: -40});

    expect(getHandlePosition('handle-x')).toEqual(
      matchApproximately({x: from.x + 40, y: from.y - 40}),
    );
  });

  it('lengthens an arrow of length 0', async () => {
    const services = await renderCanvas({a: 0});

    await dragHandle('handle-x', 0.3, 0);

    await expectFirstMove(services, {a: 0.3});
  });

  it('scales and rotates the whole affine with two pointers', async () => {
    const services = await renderCanvas();

    await dragPointers(
      'canvas',
      [
        {x: 100, y: 600},
        {x: 150, y: 600},
      ],
      [
        {x: 100, y: 600},
        {x: 100, y: 700},
      ],
    );

    await expectFirstMove(services, {a: 0, d: 0.8, b: -0.8, e: 0, c: 0, f: 0});
  });

  it('drags the amount of the bend by the corner', async () => {
    const services = await renderCanvas({
      bends: [{type: 'swirl', amount: 0.5}],
    });
    const corner = {
      x: getHandlePosition('handle-x').x,
      y: getHandlePosition('handle-y').y,
    };

    await dragOnCanvas(corner, {x: 300, y: 300});

    await expectSavedProject(services, {
      moves: [{a: 0.4, bends: [{amount: 2}]}, {}],
    });
  });

  it('opens the Bends sheet from the corner of a Move without bends', async () => {
    await renderCanvas();

    await dragPointers('canvas', [
      {x: getHandlePosition('handle-x').x, y: getHandlePosition('handle-y').y},
    ]);

    expect(await screen.findByText('0 of 4 bends')).toBeOnTheScreen();
  });

  it('drags an unselected affine without a tap first', async () => {
    const services = await renderCanvas();

    await dragHandle('origin-2', 0.2, 0);

    await expectSavedProject(services, {
      moves: [{c: 0}, matchApproximately({c: -0.4})],
    });
  });

  it('selects the next of two overlapping affines on a tap', async () => {
    await renderCanvas({c: OTHER_MOVE.c, f: OTHER_MOVE.f});

    await dragPointers('canvas', [getHandlePosition('handle-origin')]);

    expect(queryOverlay('origin-1')).not.toBeNull();
  });

  it('drags the affine of the Lens', async () => {
    const services = await renderEditor({
      moves: [OTHER_MOVE],
      lens: createLens(),
    });

    await dragHandle('origin-L', 0.2, 0);

    await expectSavedProject(services, {lens: matchApproximately({c: 0.2})});
  });

  it('undoes a whole drag in one step', async () => {
    await renderCanvas();
    const origin = getHandlePosition('handle-origin');
    await dragPointers(
      'canvas',
      [origin],
      [{x: 100, y: 400}],
      [{x: 120, y: 450}],
    );

    await pressControl('Undo');

    expect(getHandlePosition('handle-origin')).toEqual(origin);
  });
});

describe('snapping', () => {
  it('snaps an axis to a multiple of 15°', async () => {
    const services = await renderCanvas();

    await dragHandle('handle-x', 0, 0.39);

    const component = Math.hypot(0.4, 0.39) / Math.SQRT2;
    await expectFirstMove(services, {a: component, d: component});
  });

  it('snaps an axis to unit length', async () => {
    const services = await renderCanvas();

    await dragHandle('handle-x', 0.416, 0.612);

    await expectFirstMove(services, {a: 0.8, d: 0.6});
  });

  it('gives a haptic tick', async () => {
    const services = await renderCanvas();

    await dragHandle('handle-x', 0.47, 0.51);

    expect(services.deviceCapabilities.triggerHapticTick).toHaveBeenCalledTimes(
      1,
    );
  });

  it('can be switched off', async () => {
    const services = await renderCanvas(
      {},
      {settings: {isSnappingEnabled: false}},
    );

    await dragHandle('handle-x', 0.47, 0.51);

    await expectFirstMove(services, {a: 0.87, d: 0.51});
  });
});

describe('View mode', () => {
  let services;
  beforeEach(async () => {
    services = await renderCanvas();
    await pressControl('View', 'radio');
  });

  it('hides the affines', () => {
    expect(queryOverlay('handle-origin')).toBeNull();
  });

  it('pans the camera with a drag', async () => {
    await dragOnCanvas({x: 100, y: 300}, {x: VIEW_SCALE, y: 0});

    await expectSavedProject(services, {
      camera: matchApproximately({cx: -1, cy: 0}),
    });
  });

  it('zooms in on a double tap', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await dragPointers('canvas', [{x: 100, y: 300}]);
    await dragPointers('canvas', [{x: 100, y: 300}]);
    nowSpy.mockRestore();

    await expectSavedProject(services, {camera: {zoom: 2}});
  });
});

describe('messages', () => {
  it('explains an image that shrank to a dot', async () => {
    await renderEditor({moves: [MOVE]}, {services: createTestServices()});

    expect(
      await screen.findByText('The picture shrank to a dot'),
    ).toBeOnTheScreen();
  });

  it('offers Fit when nothing is in view', async () => {
    const services = await renderEditor(
      {moves: [buildDotMove({x: 40, y: 0})]},
      {services: createTestServices()},
    );

    await pressControl('Fit the picture');

    await expectSavedProject(services, {camera: {cx: 40}});
  });

  it('shows hints on the first visit', async () => {
    await renderCanvas({}, {settings: {hasSeenEditorHints: false}});

    expect(screen.getByText('Drag a dot or an arrow')).toBeOnTheScreen();
  });

  it('returns to the same hint after a sheet closes', async () => {
    await renderCanvas({}, {settings: {hasSeenEditorHints: false}});
    await pressControl('Next tip');
    await pressControl('Symmetry');

    await pressControl('Symmetry');

    expect(screen.getByText('Pull the diamond')).toBeOnTheScreen();
  });
});
