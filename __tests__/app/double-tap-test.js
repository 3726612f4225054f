import {act, screen, waitFor} from '@testing-library/react-native';

import {DOUBLE_TAP_INTERVAL_MS} from '../../lib/theme';
import {buildPalette, buildProject} from '../../test/builders/project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {listStoredNames} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl, tapControlAt} from '../../test/drivers/touch';

/** Taps the buttons `names` at one position, with no time between the taps. */
async function tapRapidly(...names) {
  await screen.findByRole('button', {name: names[0]});
  jest.useFakeTimers();
  for (const name of names) {
    await tapControlAt(name);
  }
  await act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  jest.useRealTimers();
}

describe('a double tap', () => {
  it('does not open the project under a closing dialog', async () => {
    const services = await renderApp({
      projects: [
        buildProject({name: 'Fern'}),
        buildProject({id: 'project-2', name: 'Moss'}),
      ],
    });
    await pressControl('Actions for Fern');
    await pressControl('Delete');

    await tapRapidly('Delete', 'Moss');

    await waitFor(async () =>
      expect(await listStoredNames(services)).toEqual(['Moss']),
    );
    expect(screen.queryByRole('button', {name: 'Save and exit'})).toBeNull();
  });

  it('adds one Move', async () => {
    const services = await renderApp({
      openProject: buildProject({moveCount: 1}),
    });
    await pressControl('Moves');

    await tapRapidly('Add Move', 'Add Move');

    await expectSavedProject(services, {moves: [{}, {}]});
  });

  it('deletes one Move', async () => {
    const services = await renderApp({openProject: buildProject()});
    await pressControl('Moves');

    await tapRapidly('Delete Move', 'Delete Move');

    await expectSavedProject(services, {moves: [{}, {}]});
  });

  it('deletes one stop', async () => {
    const palette = buildPalette('#000000', '#ff0000', '#00ff00', '#ffffff');
    const services = await renderApp({openProject: buildProject({palette})});
    await pressControl('Color');
    await pressControl('Edit palette');
    await pressControl('Add stop');
    await pressControl('Add stop');

    await tapRapidly('Delete stop', 'Delete stop');

    await expectSavedProject(services, {palette: {stops: Array(5).fill({})}});
  });

  it('keeps the bend that it adds', async () => {
    const services = await renderApp({openProject: buildProject()});
    await pressControl('Bends');
    await pressControl('Spherical');

    await tapRapidly('Add Spherical', 'Remove Spherical');

    await expectSavedProject(services, {
      moves: [{bends: [{type: 'spherical'}]}, {}, {}],
    });
  });

  it.each([
    ['Share', 'shareSheet', 'shareFile'],
    ['Save to Photos', 'photoLibrary', 'saveFile'],
  ])('on %s sends one file', async (label, serviceName, methodName) => {
    const services = await renderApp({
      openProject: buildProject(),
      settings: {lastRenderSize: '16x16'},
    });
    await pressControl('Render');
    await pressControl('Render image');

    await tapRapidly(label, label);

    expect(services[serviceName][methodName]).toHaveBeenCalledTimes(1);
  });

  it('on Retry does not cancel the render that it starts', async () => {
    const {fileSystem} = await renderApp({
      openProject: buildProject(),
      settings: {lastRenderSize: '16x16'},
    });
    await pressControl('Render');
    fileSystem.setCapacity(1e6);
    await pressControl('Render image');
    await screen.findByRole('heading', {name: 'Not enough space'});
    jest
      .spyOn(fileSystem, 'getFreeSpace')
      .mockReturnValue(new Promise(() => {}));

    await tapRapidly('Retry', 'Cancel');

    expect(screen.getByRole('heading', {name: 'Rendering'})).toBeOnTheScreen();
  });
});

describe('rapid taps', () => {
  it('each count on a stepper and on Undo', async () => {
    const services = await renderApp({openProject: buildProject()});
    await pressControl('Symmetry');

    await tapRapidly(...Array(4).fill('Increase Symmetry'), 'Undo', 'Undo');

    await expectSavedProject(services, {symmetry: 3});
  });

  it('each count on Next, and stop before Done', async () => {
    await renderApp({openProject: buildProject({moveCount: 2})});
    await pressControl('See how');

    await tapRapidly('Next', 'Next', 'Next', 'Done');

    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
  });

  it('open and close the panel of a bend', async () => {
    await renderApp({openProject: buildProject()});
    await pressControl('Bends');

    await tapRapidly('Spherical', 'Spherical');

    expect(screen.getByRole('button', {name: 'Spherical'})).toBeCollapsed();
  });
});
