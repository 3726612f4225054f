import {fireEvent, screen} from '@testing-library/react-native';

import {getBendDefinition} from '../../lib/engine/bends';
import {createLens, createMove} from '../../lib/project/create-project';
import {getSheetLayout} from '../../lib/screens/editor/sheets/sheet-layout';
import {expectSavedProject} from '../../test/drivers/app-state';
import {getHandlePosition, renderEditor} from '../../test/drivers/editor';
import {
  dragHorizontally,
  dragPointers,
  enterText,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';

async function renderSheet(tabLabel, fields) {
  const services = await renderEditor({moveCount: 2, ...fields});
  await pressControl(tabLabel);
  return services;
}

const getButton = (name) => screen.getByRole('button', {name});

it('keeps an expanded sheet below the header', () => {
  const {bottom, maxHeight} = getSheetLayout(
    {width: 360, height: 640},
    {topInset: 24, tabBarHeight: 58},
  );

  // The header ends 84 points below the top of the screen.
  expect(640 - bottom - maxHeight).toBeGreaterThanOrEqual(84);
});

describe('Moves', () => {
  it("shows each Move's fraction of the weights", async () => {
    await renderSheet('Moves');

    await typeNumber('Weight', '3');

    expect(screen.getByRole('radio', {name: 'Move 1, 75%'})).toBeOnTheScreen();
  });

  it('edits the selected Move', async () => {
    const services = await renderSheet('Moves');
    await pressControl('Move 2, 50%', 'radio');

    await dragHorizontally('slider-Weight', 100, -50);

    await expectSavedProject(services, {moves: [{weight: 1}, {weight: 0.01}]});
  });

  it('steps by the chosen step size', async () => {
    const services = await renderSheet('Moves');
    await pressControl('0.1', 'radio');

    await pressControl('Increase Left–right');

    await expectSavedProject(services, {moves: [{c: 0.5}, {}]});
  });

  it('steps one axis', async () => {
    const services = await renderSheet('Moves');
    await pressControl('x arrow', 'radio');
    await pressControl('Size', 'radio');

    await pressControl('Decrease Size');

    await expectSavedProject(services, {moves: [{a: 0.49, e: 0.5}, {}]});
  });

  it('repeats a held step', async () => {
    await renderSheet('Moves');
    await pressControl('1', 'radio');

    await fireEvent(getButton('Decrease Left–right'), 'longPress');

    expect(
      await screen.findByRole('slider', {name: 'Left–right', value: {now: 0}}),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader adjust a slider', async () => {
    const services = await renderSheet('Moves');

    await fireEvent(
      screen.getByRole('slider', {name: 'Weight'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );

    await expectSavedProject(services, {moves: [{weight: 1.01}, {}]});
  });

  it('names the range when a typed value is outside it', async () => {
    await renderSheet('Moves');

    await typeNumber('Weight', '11');

    expect(
      screen.getByText('Enter a number from 0.01 to 10.'),
    ).toBeOnTheScreen();
  });

  it('says why the last Move cannot be deleted', async () => {
    await renderSheet('Moves');

    await pressControl('Delete Move');

    expect(
      screen.getByHintText('A piece needs at least one Move.'),
    ).toBeDisabled();
  });

  it('disables Add at 12 Moves', async () => {
    await renderSheet('Moves', {moveCount: 11});

    await pressControl('Add Move');

    expect(getButton('Add Move')).toBeDisabled();
  });

  it.each([
    ['Flip x', {a: -0.5, c: 0.4}],
    ['Reset', {a: 1, c: 0}],
  ])('applies %s to the affine', async (label, expectedFields) => {
    const services = await renderSheet('Moves');

    await pressControl(label);

    await expectSavedProject(services, {moves: [expectedFields, {}]});
  });

  it('steps the post affine from Advanced', async () => {
    const services = await renderSheet('Moves');
    await pressControl('Advanced');
    await pressControl('Edit the frame after the bends', 'switch');

    await pressControl('Increase Left–right');

    await expectSavedProject(services, {
      moves: [{c: 0.4, post: {c: 0.01}}, {}],
    });
  });
});

describe('Bends', () => {
  const {description} = getBendDefinition('elliptic');

  it('opens the guide of a tapped bend', async () => {
    await renderSheet('Bends');

    await pressControl('Elliptic');

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('closes the guide on a second tap', async () => {
    await renderSheet('Bends');
    await pressControl('Elliptic');

    await pressControl('Elliptic');

    expect(screen.queryByText(description)).toBeNull();
  });

  it('edits nothing when a guide is opened', async () => {
    await renderSheet('Bends');

    await pressControl('Elliptic');

    expect(getButton('Undo')).toBeDisabled();
  });

  it('saves the parameters of an added bend', async () => {
    const services = await renderSheet('Bends');
    await pressControl('Split');
    await pressControl('Add Split');

    await typeNumber('Split x', '2');

    await expectSavedProject(services, {
      moves: [{bends: [{type: 'split', params: {splitX: 2}}]}, {}],
    });
  });

  it('removes a bend', async () => {
    const services = await renderSheet('Bends', {
      moves: [createMove({id: 'move-1', bends: [{type: 'swirl', amount: 1}]})],
    });
    await pressControl('Swirl');

    await pressControl('Remove Swirl');

    await expectSavedProject(services, {moves: [{bends: []}]});
  });

  it('finds a bend by its name in desktop editors', async () => {
    await renderSheet('Bends');
    await pressControl('Search bends');

    await enterText('Search bends', 'splits');

    expect(getButton('Gap')).toBeOnTheScreen();
  });
});

describe('Color', () => {
  it.each([
    ['Color', '0,75', {moves: [{colorIndex: 0.75}, {}]}],
    ['Color speed', '0.2', {moves: [{colorSpeed: 0.2}, {}]}],
    ['Brightness', '4', {brightness: 4}],
    ['Gamma', '2.2', {gamma: 2.2}],
  ])('saves %s', async (label, text, expected) => {
    const services = await renderSheet('Color');

    await typeNumber(label, text);

    await expectSavedProject(services, expected);
  });

  it('saves the background', async () => {
    const services = await renderSheet('Color');

    await pressControl('White', 'radio');

    await expectSavedProject(services, {background: '#ffffff'});
  });
});

describe('Symmetry', () => {
  it('follows a drag that returns to its start', async () => {
    await renderSheet('Symmetry');

    await dragHorizontally('slider-Symmetry', 12, 12, 200);

    expect(
      screen.getByRole('slider', {name: 'Symmetry'}),
    ).toHaveAccessibilityValue({text: '1'});
  });

  it.each([
    ['Increase Symmetry', 'button', {symmetry: 2}],
    ['Copies', 'radio', {symmetryMode: 'plotted'}],
    ['Mirror', 'switch', {isMirrored: true}],
  ])('saves %s', async (label, role, expected) => {
    const services = await renderSheet('Symmetry');

    await pressControl(label, role);

    await expectSavedProject(services, expected);
  });
});

describe('Lens', () => {
  it('takes a bend', async () => {
    const services = await renderSheet('Lens');
    await pressControl('Use the Lens', 'switch');
    await pressControl('Lens bend');
    await pressControl('Julia');

    await pressControl('Add Julia');

    await expectSavedProject(services, {
      lens: {enabled: true, bend: {type: 'julia'}},
    });
  });

  it('opens its own bends from the corner of its affine', async () => {
    await renderSheet('Lens', {lens: createLens()});

    await dragPointers('canvas', [
      {x: getHandlePosition('handle-x').x, y: getHandlePosition('handle-y').y},
    ]);

    expect(await screen.findByText('0 of 1 bend')).toBeOnTheScreen();
  });

  it.each(['Moves', 'Color'])(
    'is selected again after %s closes',
    async (tabLabel) => {
      await renderSheet('Lens', {lens: createLens()});
      await pressControl('Lens bend');
      await pressControl(tabLabel);

      await pressControl(tabLabel);
      await pressControl('Bends');

      expect(screen.getByRole('radio', {name: 'Lens'})).toBeChecked();
    },
  );
});
