import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getBendDefinition} from '../../lib/engine/bends';
import {createMove} from '../../lib/project/create-project';
import {expectSavedProject, renderEditor} from '../../test/editor-driver';
import {readSavedProject} from '../../test/render-app';
import {
  dragHorizontally,
  enterText,
  pressControl,
  typeNumber,
} from '../../test/touch-driver';

async function renderSheet(tabLabel, fields) {
  const services = await renderEditor({moveCount: 2, ...fields});
  await pressControl(tabLabel);
  return services;
}

const getButton = (name) => screen.getByRole('button', {name});

describe('Moves', () => {
  it("shows each Move's share of the weights", async () => {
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

  it('nudges by the chosen step', async () => {
    const services = await renderSheet('Moves');
    await pressControl('0.1', 'radio');

    await pressControl('Increase Left–right');

    await expectSavedProject(services, {moves: [{c: 0.5}, {}]});
  });

  it('nudges one arrow', async () => {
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
  ])('applies %s to the frame', async (label, expectedFields) => {
    const services = await renderSheet('Moves');

    await pressControl(label);

    await expectSavedProject(services, {moves: [expectedFields, {}]});
  });

  it('nudges the post affine from Advanced', async () => {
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

it('redoes an undone edit', async () => {
  const services = await renderSheet('Symmetry');
  await pressControl('Increase Symmetry');
  await pressControl('Undo');

  await pressControl('Redo');

  await expectSavedProject(services, {symmetry: 2});
});

it('gives the Lens a bend', async () => {
  const services = await renderSheet('Lens');
  await pressControl('Use the Lens', 'switch');
  await pressControl('Lens bend');
  await pressControl('Julia');

  await pressControl('Add Julia');

  await expectSavedProject(services, {
    lens: {enabled: true, bend: {type: 'julia'}},
  });
});

describe('the overflow menu', () => {
  it('renames the project', async () => {
    const services = await renderSheet('More');
    await pressControl('Rename');
    await enterText('Name', '  Night bloom ');

    await pressControl('Save');

    await expectSavedProject(services, {name: 'Night bloom'});
  });

  it('saves a copy under a new name', async () => {
    await renderSheet('More');

    await pressControl('Save a copy');

    expect(
      await screen.findByText('Saved as “Test piece (2)”'),
    ).toBeOnTheScreen();
  });

  it('sets the zoom exactly', async () => {
    const services = await renderSheet('More');
    await pressControl('Zoom and position');

    await typeNumber('Zoom', '100');

    await expectSavedProject(services, {camera: {zoom: 100}});
  });

  it('reverts saved edits to when the project was opened', async () => {
    const services = await renderSheet('Symmetry');
    await typeNumber('Symmetry', '6');
    await expectSavedProject(services, {symmetry: 6});
    await pressControl('More');

    await pressControl('Revert to when opened');

    await expectSavedProject(services, {symmetry: 1});
  });
});

describe('saving', () => {
  async function makeUnsavableEdit() {
    const services = await renderSheet('Symmetry');
    services.fileSystem.setCapacity(0);
    await pressControl('Increase Symmetry');
    return services;
  }

  it('saves before it returns to the Menu', async () => {
    const services = await renderSheet('Symmetry');
    await pressControl('Increase Symmetry');

    await pressControl('Save and exit');

    await screen.findByRole('button', {name: 'New piece'});
    expect((await readSavedProject(services)).symmetry).toBe(2);
  });

  it('keeps the edits of a failed save for Retry', async () => {
    const services = await makeUnsavableEdit();
    await screen.findByRole('button', {name: 'Retry'});
    services.fileSystem.setCapacity(1e9);

    await pressControl('Retry');

    await waitFor(async () =>
      expect((await readSavedProject(services)).symmetry).toBe(2),
    );
  });

  it('asks before it leaves with unsaved edits', async () => {
    await makeUnsavableEdit();

    await pressControl('Save and exit');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
