import {fireEvent, screen} from '@testing-library/react-native';

import {getDistance} from '../../lib/math/vector';
import {createLens} from '../../lib/project/create-project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {expectSavedProject} from '../../test/drivers/app-state';
import {
  dragOnCanvas,
  getCornerPosition,
  getHandlePosition,
  renderEditor,
} from '../../test/drivers/editor';
import {
  dragHandle,
  expectFirstMove,
  MOVE,
  OTHER_MOVE,
  renderCanvas,
  VIEW_SCALE,
} from '../../test/drivers/editor-canvas';
import {matchApproximately} from '../../test/drivers/matchers';
import {dragPointers, pressControl} from '../../test/drivers/touch';

const queryOverlay = (testID) =>
  screen.queryByTestId(testID, {includeHiddenElements: true});

it('keeps the handles above a message of any height', async () => {
  const settings = {hasSeenEditorHints: false};
  await renderCanvas({f: 5}, {settings});
  async function getHandleYAbove(height) {
    await fireEvent(screen.getByTestId('canvas-message'), 'layout', {
      nativeEvent: {layout: {width: 366, height}},
    });
    return getHandlePosition('handle-y').y;
  }

  const yAboveShortMessage = await getHandleYAbove(60);
  const yAboveTallMessage = await getHandleYAbove(160);

  expect(yAboveShortMessage - yAboveTallMessage).toBeCloseTo(100);
});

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

    await dragOnCanvas(getCornerPosition(), {x: 300, y: 300});

    await expectSavedProject(services, {
      moves: [{a: 0.4, bends: [{amount: 2}]}, {}],
    });
  });

  it('opens the Bends sheet from the corner of a Move without bends', async () => {
    await renderCanvas();

    await dragPointers('canvas', [getCornerPosition()]);

    expect(screen.getByRole('button', {name: 'Bends'})).toBeExpanded();
  });

  it('blends a bend into a Move without bends by the corner', async () => {
    const services = await renderCanvas();

    // 45 points along the diagonal change the amount by 0.5.
    await dragOnCanvas(getCornerPosition(), {x: 31.8, y: 31.8});

    await expectSavedProject(services, {
      moves: [
        {
          bends: [
            {type: 'linear', amount: 0.5},
            {type: 'swirl', amount: 0.5},
          ],
        },
        {},
      ],
    });
  });

  it('selects a Move whose origin is at the corner of the selected one', async () => {
    await renderEditor({moves: [MOVE, {...OTHER_MOVE, c: 0.4, f: 0.4}]});

    await dragPointers('canvas', [getHandlePosition('origin-2')]);

    expect(queryOverlay('origin-1')).not.toBeNull();
  });

  it.each(['Elliptic Bloom', 'Snowflake'])(
    'shows the second origin of %s beside the first',
    async (name) => {
      await renderEditor(buildVersion1Preset(name));

      const distance = getDistance(
        getHandlePosition('origin-2'),
        getHandlePosition('handle-origin'),
      );

      // The two origins have radii of 14 and 11 points.
      expect(distance).toBeGreaterThanOrEqual(25);
    },
  );

  it('keeps a displaced origin under the pointer', async () => {
    await renderEditor({moves: [MOVE, {...MOVE, id: 'move-2'}]});
    const from = getHandlePosition('origin-2');

    await dragOnCanvas(from, {x: -40, y: 0});

    expect(getHandlePosition('handle-origin')).toEqual(
      matchApproximately({x: from.x - 40, y: from.y}),
    );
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
