import {screen} from '@testing-library/react-native';

import {traceOrbit} from '../../lib/engine/trace-orbit';
import {createSimilarity} from '../../lib/math/affine';
import {createLens, createMove} from '../../lib/project/create-project';
import {describeFrequency} from '../../lib/screens/trace/describe-frequency';
import {describeTarget} from '../../lib/screens/trace/describe-target';
import {createTraceSteps} from '../../lib/screens/trace/trace-steps';
import TraceOverlay from '../../lib/screens/trace/TraceOverlay';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
import {createScreenServices} from '../../test/fakes/services';

describe('the text', () => {
  it.each([
    [
      createSimilarity({scale: 0.9, angle: Math.PI / 6}),
      'It turns the picture 30° clockwise and shrinks it to 90%.',
    ],
    [createSimilarity({x: -1, y: -1}), 'It slides the picture up and left.'],
    [
      {a: -1, e: 1, bends: [{type: 'swirl', amount: 1}]},
      'It flips the picture over and bends it with Swirl.',
    ],
    [createSimilarity({}), 'It leaves every point where it is.'],
  ])('describes %j', (fields, expectedSentence) => {
    expect(describeTarget(createMove(fields)).sentence).toBe(expectedSentence);
  });

  it.each([
    [1, 'every time'],
    [0.88, 'about 9 times in 10'],
    [0.5, 'about 5 times in 10'],
    [0.01, 'about 1 time in 100'],
  ])('describes the probability %p', (probability, expectedText) => {
    expect(describeFrequency(probability)).toBe(expectedText);
  });

  it('covers each Move, the symmetry and the Lens, and ends with the dots', () => {
    const project = buildProject({
      moveCount: 2,
      symmetry: 6,
      lens: createLens({a: 2, e: 2}),
    });

    const steps = createTraceSteps(project, traceOrbit(project));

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

describe('the overlay', () => {
  beforeEach(async () => {
    await renderScreen(TraceOverlay, {
      params: {project: buildProject({moveCount: 2})},
    });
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
