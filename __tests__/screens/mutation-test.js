import {screen, waitFor} from '@testing-library/react-native';

import MutationScreen from '../../lib/screens/mutation/MutationScreen';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
import {
  createScreenServices,
  createTestServices,
} from '../../test/fakes/services';

it.each([
  ['Color', {aspect: 'color'}],
  ['Wild', {strength: 1}],
])(
  'asks for new mutations when %s is chosen',
  async (label, expectedFields) => {
    const worker = createInProcessWorker();
    jest.spyOn(worker, 'sendRequest');
    await renderScreen(MutationScreen, {
      openProject: buildProject(),
      services: createScreenServices({createWorker: () => worker}),
    });

    await pressControl(label, 'radio');

    await waitFor(() =>
      expect(worker.sendRequest).toHaveBeenCalledWith(
        expect.objectContaining(expectedFields),
      ),
    );
  },
);

it('renders the chosen candidate as the large image', async () => {
  const candidate = buildProject({symmetry: 5});
  const {renderer} = await renderScreen(MutationScreen, {
    openProject: buildProject(),
    services: createScreenServices({
      createWorker: () => ({
        sendRequest: async () => candidate,
        terminate() {},
      }),
    }),
  });
  await screen.findByRole('button', {name: 'Variation 1', disabled: false});

  await pressControl('Variation 1');

  expect(renderer.renderFrame).toHaveBeenLastCalledWith(
    candidate,
    expect.anything(),
  );
});

it('keeps a mutation disabled while its image is not drawn', async () => {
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
  await renderScreen(MutationScreen, {openProject: buildProject(), services});

  await waitFor(() => expect(mutateProject).toHaveBeenCalledTimes(8));
  expect(screen.getByRole('button', {name: 'Variation 1'})).toBeDisabled();
});
