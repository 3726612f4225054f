import {screen, waitFor} from '@testing-library/react-native';

import {createViewAffine} from '../../lib/engine/camera';
import {traceOrbit} from '../../lib/engine/trace-orbit';
import {applyAffine} from '../../lib/math/affine';
import {createLens} from '../../lib/project/create-project';
import {appendLinkedMove} from '../../lib/project/move-edits';
import {createTraceSteps} from '../../lib/screens/trace/trace-steps';
import TraceOverlay from '../../lib/screens/trace/TraceOverlay';
import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
import {createScreenServices} from '../../test/fakes/services';

describe('the text', () => {
  it('says that each of four equal Moves is picked 25% of the time', () => {
    const [, moveStep] = createTraceSteps(buildProject({moveCount: 4}));

    expect(moveStep.message).toMatch('picks this Move 25% of the time');
  });

  it('explains a link between two Moves', () => {
    const project = buildProject({moveCount: 2});
    const moves = appendLinkedMove(project.moves, project.moves[0], 'move-3');
    moves[2].weight = 10;

    const [, {message}] = createTraceSteps({...project, moves});

    expect(message).toMatch('picks this Move 33% of the time');
    expect(message).toMatch('It leaves no dot. Move 3 always comes next.');
  });

  it('covers each Move, the symmetry and the Lens, and ends with the dots', () => {
    const project = buildProject({
      moveCount: 2,
      symmetry: 6,
      lens: createLens({a: 2, e: 2}),
    });

    const steps = createTraceSteps(project);

    expect(steps.map((step) => step.title)).toEqual([
      'One point draws it all',
      'Move 1 shrinks and slides',
      'Move 2 shrinks and slides',
      'Symmetry makes 6 copies',
      'The Lens grows',
      'The dots pile up',
    ]);
  });
});

async function renderOverlay(project) {
  const services = await renderScreen(TraceOverlay, {params: {project}});
  await screen.findByText('One point draws it all');
  await waitFor(() =>
    expect(screen.queryByLabelText('Tracing the piece')).toBeNull(),
  );
  return services;
}

it.each(['Mosaic', 'Paisley'])(
  'keeps the hops of step 3 of %s in view',
  async (name) => {
    const project = buildVersion1Preset(name);
    const {renderer} = await renderOverlay(project);

    await pressControl('Next');
    await pressControl('Next');

    const [
      {
        project: {camera},
      },
    ] = renderer.startScene.mock.lastCall;
    const viewAffine = createViewAffine(camera, {width: 1, height: 1});
    const coordinates = traceOrbit(project)
      .moveSegments[1].flatMap(({from, to}) => [from, to])
      .flatMap((point) => Object.values(applyAffine(viewAffine, point)));
    expect(coordinates.length).toBeGreaterThan(0);
    expect(coordinates.filter((value) => value < 0 || value > 1)).toEqual([]);
  },
);

describe('the overlay', () => {
  beforeEach(async () => {
    await renderOverlay(buildProject({moveCount: 2}));
    await pressControl('Next');
  });

  it('steps forward to the first Move', () => {
    expect(screen.getByText('Move 1 shrinks and slides')).toBeOnTheScreen();
  });

  it('steps back', async () => {
    await pressControl('Previous step');

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('waits for Play under Reduce Motion', async () => {
    // An endless animation would keep `act` from returning.
    jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);

    await pressControl('Play');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });
});

it('shows the first step on Retry after the workers failed', async () => {
  const createWorker = jest.fn(() => ({
    sendRequest: () => Promise.reject(new Error('Out of memory')),
    terminate() {},
  }));
  await renderScreen(TraceOverlay, {
    services: createScreenServices({createWorker}),
    params: {project: buildProject()},
  });
  await screen.findByText('The picture stopped drawing');
  createWorker.mockImplementation(createInProcessWorker);

  await pressControl('Retry');

  expect(await screen.findByText('One point draws it all')).toBeOnTheScreen();
});
