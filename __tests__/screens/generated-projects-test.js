import {screen, waitFor} from '@testing-library/react-native';

import {createProjectStore} from '../../lib/storage/project-store';
import {buildProject} from '../../test/builders';
import {expectSavedProject, renderEditor} from '../../test/editor-driver';
import {createInProcessWorker} from '../../test/in-process-worker';
import {renderApp} from '../../test/render-app';
import {createTestServices} from '../../test/services';
import {pressControl} from '../../test/touch-driver';

describe('the preset picker', () => {
  async function startProject(label) {
    const {fileSystem} = await renderApp();
    await pressControl('New piece');
    await pressControl(label);
    await screen.findByRole('img', {name: 'Your piece'});
    return createProjectStore(fileSystem).loadOpenProject();
  }

  it('opens a stored copy of a preset in the Editor', async () => {
    const project = await startProject('Elliptic Flower');

    expect(project).toMatchObject({
      id: expect.not.stringMatching('elliptic-flower'),
      name: 'Elliptic Flower',
      symmetry: 8,
    });
  });

  it('starts Blank with three half-size linear Moves', async () => {
    const {moves} = await startProject('Blank');

    expect(moves).toMatchObject(Array(3).fill({a: 0.5, e: 0.5, bends: []}));
  });

  it('starts a different project at each Surprise me', async () => {
    const first = await startProject('Surprise me');
    await screen.unmount();

    const second = await startProject('Surprise me');

    expect(second.moves).not.toEqual(first.moves);
  });
});

describe('Explore', () => {
  const {moves: ORIGINAL_MOVES} = buildProject();

  async function chooseCandidate(name) {
    await screen.findByRole('button', {name, disabled: false});
    await pressControl(name);
  }

  async function exploreTwice() {
    const services = await renderEditor();
    await pressControl('Explore');
    await chooseCandidate('Variation 1');
    await chooseCandidate('Variation 8');
    return services;
  }

  it('leaves the project unchanged without Keep', async () => {
    await exploreTwice();

    await pressControl('Back');

    expect(await screen.findByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it.each([
    ['Color', {aspect: 'color'}],
    ['Wild', {strength: 1}],
  ])(
    'asks for new mutations when %s is chosen',
    async (label, expectedFields) => {
      const worker = createInProcessWorker();
      jest.spyOn(worker, 'sendRequest');
      await renderEditor(
        {},
        {services: createTestServices({createWorker: () => worker})},
      );
      await pressControl('Explore');

      await pressControl(label, 'radio');

      await waitFor(() =>
        expect(worker.sendRequest).toHaveBeenCalledWith(
          expect.objectContaining(expectedFields),
        ),
      );
    },
  );

  it('keeps a mutation disabled while its picture is not drawn', async () => {
    const mutateProject = jest.fn(async () => buildProject());
    const services = createTestServices({
      createWorker: () => ({
        sendRequest: ({type}) =>
          type === 'mutateProject' ? mutateProject() : new Promise(() => {}),
        terminate() {},
      }),
    });
    // The unanswered render requests must not occupy every worker.
    services.deviceCapabilities.workerCount = 8;
    await renderEditor({}, {services});

    await pressControl('Explore');

    await waitFor(() => expect(mutateProject).toHaveBeenCalledTimes(8));
    expect(screen.getByRole('button', {name: 'Variation 1'})).toBeDisabled();
  });

  it('saves the kept mutation', async () => {
    const services = await exploreTwice();

    await pressControl('Keep the middle one');

    await expectSavedProject(services, {
      moves: expect.not.arrayContaining(ORIGINAL_MOVES),
    });
  });

  it('keeps several mutations as one undo step', async () => {
    await exploreTwice();
    await pressControl('Keep the middle one');

    await pressControl('Undo');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});
