import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createBend, getBendDefinition} from '../../lib/engine/bends';
import {createLens, createMove} from '../../lib/project/create-project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {renderEditor} from '../../test/drivers/editor';
import {enterText, pressControl, typeNumber} from '../../test/drivers/touch';

async function renderBendsSheet({bends = [], lens = null, settings} = {}) {
  const moves = [createMove({id: 'move-1', bends}), createMove({id: 'move-2'})];
  const services = await renderEditor({moves, lens}, {settings});
  await pressControl('Bends');
  return services;
}

const getButton = (name) => screen.getByRole('button', {name});

const expectSavedBends = (services, bends) =>
  expectSavedProject(services, {moves: [{bends}, {}]});

/** Returns the types of the first Move's bends, as the canvas shows them. */
function getCanvasBendTypes({renderer}) {
  const [{project}] = renderer.startScene.mock.lastCall;
  return project.moves[0].bends.map(({type}) => type);
}

describe('the guide', () => {
  const {description} = getBendDefinition('elliptic');

  it('opens on a tap', async () => {
    await renderBendsSheet();

    await pressControl('Elliptic');

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('closes on a second tap', async () => {
    await renderBendsSheet();
    await pressControl('Elliptic');

    await pressControl('Elliptic');

    expect(screen.queryByText(description)).toBeNull();
  });
});

describe('the preview', () => {
  it('shows an open bend on the canvas', async () => {
    const services = await renderBendsSheet();

    await pressControl('Swirl');

    await waitFor(() =>
      expect(getCanvasBendTypes(services)).toEqual(['swirl']),
    );
  });

  it('edits nothing', async () => {
    await renderBendsSheet();

    await pressControl('Swirl');

    expect(getButton('Undo')).toBeDisabled();
  });

  it.each([
    ['the panel closes', [['Swirl']]],
    ['another Move is selected', [['Move 2', 'radio']]],
    ['another sheet opens', [['Symmetry']]],
    ['Add is undone', [['Add Swirl'], ['Undo']]],
  ])('ends when %s', async (_, controls) => {
    const services = await renderBendsSheet();
    await pressControl('Swirl');

    for (const control of controls) {
      await pressControl(...control);
    }

    await waitFor(() => expect(getCanvasBendTypes(services)).toEqual([]));
  });
});

describe('editing', () => {
  it('saves the parameters of an added bend', async () => {
    const services = await renderBendsSheet();
    await pressControl('Split');
    await pressControl('Add Split');

    await typeNumber('Split x', '2');

    await expectSavedBends(services, [{type: 'split', params: {splitX: 2}}]);
  });

  it('adds a second bend at the amount that its panel shows', async () => {
    const services = await renderBendsSheet({bends: [createBend('julia')]});
    await pressControl('Swirl');
    expect(getButton('Type Amount, 0.15')).toBeOnTheScreen();

    await pressControl('Add Swirl');

    await expectSavedBends(services, [{amount: 1}, {amount: 0.15}]);
  });

  it('removes a bend', async () => {
    const services = await renderBendsSheet({bends: [createBend('swirl')]});
    await pressControl('Swirl');

    await pressControl('Remove Swirl');

    await expectSavedBends(services, []);
  });

  it.each([
    ['Before', 'pre'],
    ['After', 'post'],
  ])('saves the order %s as the phase %s', async (label, phase) => {
    const services = await renderBendsSheet({bends: [createBend('swirl')]});
    await pressControl('Swirl');

    await pressControl(label, 'radio');

    await expectSavedBends(services, [{type: 'swirl', phase}]);
  });

  it('saves the amount scale of an imported bend', async () => {
    const services = await renderBendsSheet({
      bends: [{...createBend('swirl'), amountScale: 3}],
    });
    await pressControl('Swirl');

    await typeNumber('Amount multiplier', '5');

    await expectSavedBends(services, [{amountScale: 5}]);
  });
});

describe('on a Lens that has a bend', () => {
  async function openSwirl() {
    const services = await renderBendsSheet({
      lens: createLens({bend: createBend('julia')}),
    });
    await pressControl('Lens', 'radio');
    await pressControl('Swirl');
    return services;
  }

  it('offers Replace instead of Add', async () => {
    const services = await openSwirl();

    await pressControl('Replace Julia with Swirl');

    await expectSavedProject(services, {lens: {bend: {type: 'swirl'}}});
  });

  it('says that the slider replaces the bend', async () => {
    await openSwirl();

    expect(screen.getByText(/changing it replaces Julia/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('renders the project with the bend of each visible row only', async () => {
    const {renderer} = await renderBendsSheet();
    const list = screen.getByTestId('bend-list');
    const layoutMeasurement = {width: 390, height: 150};

    await fireEvent(list, 'layout', {nativeEvent: {layout: layoutMeasurement}});
    await fireEvent.scroll(list, {
      nativeEvent: {
        layoutMeasurement,
        contentOffset: {x: 0, y: 0},
        contentSize: {width: 390, height: 9000},
      },
    });

    await waitFor(() =>
      expect(
        renderer.renderTile.mock.calls.map(
          ([{moves}]) => moves[0].bends[0].type,
        ),
      ).toEqual(['linear', 'sinusoidal']),
    );
  });

  it('finds a bend by its name in desktop editors', async () => {
    await renderBendsSheet();
    await pressControl('Search bends');

    await enterText('Search bends', 'splits');

    expect(getButton('Gap')).toBeOnTheScreen();
  });

  it('lists an added bend first among the recent ones', async () => {
    await renderBendsSheet({settings: {recentBendTypes: ['polar', 'swirl']}});
    await pressControl('Julia');
    await pressControl('Add Julia');

    await pressControl('Move 2', 'radio');

    expect(
      screen.getAllByRole('button', {name: /^(Julia|Polar)$/})[0],
    ).toHaveAccessibleName('Julia');
  });

  it('ignores a recent type that no bend has', async () => {
    await renderBendsSheet({settings: {recentBendTypes: ['maze']}});

    expect(screen.queryByText('Recent')).toBeNull();
  });
});
