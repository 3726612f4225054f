import {screen, waitFor} from '@testing-library/react-native';

import {expectSavedProject} from '../../test/drivers/app-state';
import {renderEditor} from '../../test/drivers/editor';
import {readSavedProject} from '../../test/drivers/library';
import {enterText, pressControl, typeNumber} from '../../test/drivers/touch';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
import {createFakeRenderer} from '../../test/fakes/renderer';
import {createTestServices} from '../../test/fakes/services';

it('redoes an undone edit', async () => {
  const services = await renderEditor();
  await pressControl('Symmetry');
  await pressControl('Increase Symmetry');
  await pressControl('Undo');

  await pressControl('Redo');

  await expectSavedProject(services, {symmetry: 2});
});

describe('the overflow menu', () => {
  it('renames the project', async () => {
    const services = await renderEditor();
    await pressControl('More');
    await pressControl('Rename');
    await enterText('Name', '  Night bloom ');

    await pressControl('Save');

    await expectSavedProject(services, {name: 'Night bloom'});
  });

  it('saves a copy under a new name', async () => {
    await renderEditor();
    await pressControl('More');

    await pressControl('Save a copy');

    expect(
      await screen.findByText('Saved as “Test piece (2)”'),
    ).toBeOnTheScreen();
  });

  it('sets the zoom exactly', async () => {
    const services = await renderEditor();
    await pressControl('More');
    await pressControl('Zoom and position');

    await typeNumber('Zoom', '100');

    await expectSavedProject(services, {camera: {zoom: 100}});
  });

  it('at most halves the zoom with a step of 1', async () => {
    const services = await renderEditor(
      {camera: {cx: 0, cy: 0, zoom: 0.85}},
      {settings: {stepSize: 1}},
    );
    await pressControl('More');
    await pressControl('Zoom and position');

    await pressControl('Decrease Zoom');

    await expectSavedProject(services, {camera: {zoom: 0.425}});
  });

  it('moves a rotated camera along the axes of the screen', async () => {
    const services = await renderEditor({
      camera: {cx: 0, cy: 0, zoom: 1, rotation: -90},
    });
    await pressControl('More');
    await pressControl('Zoom and position');

    await typeNumber('Left–right', '1');

    await expectSavedProject(services, {
      camera: {cx: expect.closeTo(0), cy: 1},
    });
  });

  it('keeps a new name when it reverts', async () => {
    const services = await renderEditor();
    await pressControl('Moves');
    await pressControl('Delete Move');
    await pressControl('More');
    await pressControl('Rename');
    await enterText('Name', 'Night bloom');
    await pressControl('Save');
    await pressControl('More');

    await pressControl('Revert to when opened');

    await expectSavedProject(services, {
      name: 'Night bloom',
      moves: [{}, {}, {}],
    });
  });

  it('reverts saved edits to when the project was opened', async () => {
    const services = await renderEditor();
    await pressControl('Symmetry');
    await typeNumber('Symmetry', '6');
    await expectSavedProject(services, {symmetry: 6});
    await pressControl('More');

    await pressControl('Revert to when opened');

    await expectSavedProject(services, {symmetry: 1});
  });
});

describe('Retry after the workers failed', () => {
  let services;
  beforeEach(async () => {
    const createWorker = jest.fn(() => ({
      sendRequest: () => Promise.reject(new Error('Out of memory')),
      terminate() {},
    }));
    services = await renderEditor(
      {},
      {services: createTestServices({createWorker})},
    );
  });

  async function restoreWorkers() {
    await screen.findByText('The picture stopped drawing');
    services.createWorker.mockImplementation(createInProcessWorker);
  }

  it('draws the image in the Editor', async () => {
    await restoreWorkers();

    await pressControl('Retry');

    await waitFor(() => expect(services.drawFrame).toHaveBeenCalled());
  });
});

describe('saving', () => {
  async function makeUnsavableEdit() {
    const services = createTestServices({renderer: createFakeRenderer()});
    await renderEditor({}, {services});
    await pressControl('Symmetry');
    services.fileSystem.setCapacity(0);
    await pressControl('Increase Symmetry');
    return services;
  }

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
