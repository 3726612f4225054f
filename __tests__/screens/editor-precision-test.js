import {screen} from '@testing-library/react-native';

import {expectSavedProject} from '../../test/drivers/app-state';
import {renderEditor} from '../../test/drivers/editor';
import {
  dragHandle,
  expectFirstMove,
  MOVE,
  OTHER_MOVE,
  renderCanvas,
} from '../../test/drivers/editor-canvas';
import {dragPointers, pressControl} from '../../test/drivers/touch';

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

describe('Fine drag', () => {
  it('is not offered on the canvas for an ordinary Move', async () => {
    await renderCanvas();

    expect(screen.queryByRole('switch', {name: 'Fine drag'})).toBeNull();
  });

  it('applies a tenth of a twist whose angle wraps around', async () => {
    const services = await renderCanvas({a: 1, e: 1, weight: 10});
    await pressControl('Fine drag', 'switch');
    const pivot = {x: 300, y: 600};

    await dragPointers(
      'canvas',
      [pivot, {x: 200, y: 700}],
      [pivot, {x: 200, y: 500}],
    );

    await expectFirstMove(services, {d: Math.sin(Math.PI / 20)});
  });

  it('applies a tenth of the motion to a sensitive Move, without snapping', async () => {
    const services = await renderEditor({
      moves: [{...MOVE, a: 0.97, e: 0.97, weight: 10}, OTHER_MOVE],
      camera: {cx: 0, cy: 0, zoom: 0.5},
    });
    await pressControl('Fine drag', 'switch');

    // At this zoom the pointer travels 0.2 units.
    await dragHandle('handle-x', 0.1, 0);

    await expectSavedProject(services, {
      moves: [{a: expect.closeTo(0.99, 4)}, {}],
    });
  });
});
