import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBend} from '../../lib/engine/bends';
import {createMove} from '../../lib/project/create-project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {expectSavedProject} from '../../test/drivers/app-state';
import {getHandlePosition, renderEditor} from '../../test/drivers/editor';
import {matchApproximately} from '../../test/drivers/matchers';
import {
  dragHorizontally,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';

async function renderMoveList(fields) {
  const services = await renderEditor({moveCount: 2, ...fields});
  await pressControl('Moves');
  return services;
}

async function renderExpandedMove(fields) {
  const services = await renderMoveList(fields);
  await pressControl(/^Move 1,/);
  return services;
}

const getButton = (name) => screen.getByRole('button', {name});

describe('the list', () => {
  it('names each Move after its bends', async () => {
    await renderMoveList(buildVersion1Preset('Orrery'));

    expect(getButton('Move 1, Julian ×2, 81%')).toBeOnTheScreen();
    expect(getButton('Move 2, Julian ×6, 14%')).toBeOnTheScreen();
  });

  it('names the strongest bend first, counting its multiplier', async () => {
    const bends = [
      {...createBend('swirl'), amount: 2},
      {...createBend('spherical'), amount: 1, amountScale: 5},
    ];

    await renderMoveList({moves: [createMove({id: 'move-1', bends})]});

    expect(getButton('Move 1, Spherical + Swirl, 100%')).toBeOnTheScreen();
  });

  it("renders a tile of each Move's part", async () => {
    const {renderer} = await renderMoveList();

    const opacities = renderer.renderTile.mock.calls.map(([{moves}]) =>
      moves.map((move) => move.opacity),
    );

    expect(opacities).toEqual([
      [1, 0],
      [0, 1],
    ]);
  });

  it('hides a Move', async () => {
    const services = await renderMoveList();

    await pressControl('Hide Move 2');

    await expectSavedProject(services, {moves: [{opacity: 1}, {opacity: 0}]});
  });

  it('collapses a Move on a second tap', async () => {
    await renderExpandedMove();

    await pressControl(/^Move 1,/);

    expect(screen.queryByRole('slider', {name: 'Weight'})).toBeNull();
  });
});

describe('an expanded Move', () => {
  it("shows each Move's fraction of the weights", async () => {
    await renderExpandedMove();

    await typeNumber('Weight', '3');

    expect(getButton('Move 1, Linear, 75%')).toBeOnTheScreen();
  });

  it('edits the selected Move', async () => {
    const services = await renderExpandedMove();
    await pressControl(/^Move 2,/);

    await dragHorizontally('slider-Weight', 100, -50);

    await expectSavedProject(services, {moves: [{weight: 1}, {weight: 0.01}]});
  });

  it('steps by the chosen step size', async () => {
    const services = await renderExpandedMove();
    await pressControl('0.1', 'radio');

    await pressControl('Increase Left–right');

    await expectSavedProject(services, {moves: [{c: 0.5}, {}]});
  });

  it('steps one axis', async () => {
    const services = await renderExpandedMove();
    await pressControl('x arrow', 'radio');
    await pressControl('Size', 'radio');

    await pressControl('Decrease Size');

    await expectSavedProject(services, {moves: [{a: 0.49, e: 0.5}, {}]});
  });

  it('repeats a held step', async () => {
    await renderExpandedMove();
    await pressControl('1', 'radio');
    jest.useFakeTimers();

    await fireEvent(getButton('Decrease Left–right'), 'longPress');
    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      await act(() => jest.advanceTimersByTime(100));
    }
    await fireEvent(getButton('Decrease Left–right'), 'pressOut');
    jest.useRealTimers();

    expect(
      screen.getByRole('slider', {name: 'Left–right', value: {now: 0}}),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader adjust a slider', async () => {
    const services = await renderExpandedMove();

    await fireEvent(
      screen.getByRole('slider', {name: 'Weight'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );

    await expectSavedProject(services, {moves: [{weight: 1.01}, {}]});
  });

  it('names the range when a typed value is outside it', async () => {
    await renderExpandedMove();

    await typeNumber('Weight', '11');

    expect(
      screen.getByText('Enter a number from 0.01 to 10.'),
    ).toBeOnTheScreen();
  });

  it('says why the last Move cannot be deleted', async () => {
    await renderExpandedMove();

    await pressControl('Delete Move');

    expect(
      screen.getByHintText('A piece needs at least one Move.'),
    ).toBeDisabled();
  });

  it('disables Add at 12 Moves', async () => {
    await renderExpandedMove({moveCount: 11});

    await pressControl('Add Move');

    expect(getButton('Add Move')).toBeDisabled();
  });

  it.each([
    ['Flip x', {a: -0.5, c: 0.4}],
    ['Reset', {a: 1, c: 0}],
  ])('applies %s to the affine', async (label, expectedFields) => {
    const services = await renderExpandedMove();

    await pressControl(label);

    await expectSavedProject(services, {moves: [expectedFields, {}]});
  });

  it('steps the post affine from Advanced', async () => {
    const services = await renderExpandedMove();
    await pressControl('Advanced');
    await pressControl('Edit the frame after the bends', 'switch');

    await pressControl('Increase Left–right');

    await expectSavedProject(services, {
      moves: [{c: 0.4, post: {c: 0.01}}, {}],
    });
  });

  it('moves to the right on screen under a rotated camera', async () => {
    await renderExpandedMove(buildVersion1Preset('Sea Star'));
    const {x, y} = getHandlePosition('handle-origin');

    await pressControl('Increase Left–right');

    const position = getHandlePosition('handle-origin');
    expect(position.x).toBeGreaterThan(x + 0.5);
    expect(position.y).toBeCloseTo(y);
  });

  it('keeps its rotation and flip through a size of 0', async () => {
    const services = await renderExpandedMove({
      moves: [createMove({id: 'move-1', a: 0, b: 0.5, d: 0.5, e: 0})],
    });
    await pressControl('Size', 'radio');
    await typeNumber('Size', '0');

    await typeNumber('Size', '0.3');

    await expectSavedProject(services, {
      moves: [matchApproximately({a: 0, b: 0.3, d: 0.3, e: 0})],
    });
  });

  it('shows the effect of Goes to in the percentages', async () => {
    await renderExpandedMove();
    await pressControl('Advanced');

    await typeNumber('To Move 1', '0');

    // Move 1 follows only Move 2, half of the time, so it has half of the iterations of Move 2.
    expect(getButton('Move 1, Linear, 33%')).toBeOnTheScreen();
  });

  it('adds a linked Move and expands it', async () => {
    await renderExpandedMove();
    await pressControl('Advanced');

    await pressControl('Add linked Move');

    expect(screen.getByText('Goes to Move 3')).toBeOnTheScreen();
    expect(getButton(/^Move 3,/)).toBeExpanded();
  });
});
