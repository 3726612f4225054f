import {runBurnIn} from '../../lib/engine/sampling/burn-in';
import {createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';

const ROTATION = createMove({
  ...createSimilarity({angle: Math.PI / 3}),
  weight: 10,
});

it('is short if every Move contracts', () => {
  expect(runBurnIn(buildProject(), {}).roundCount).toBeLessThan(30);
});

it('lasts until a rare contraction has brought every walker to the attractor', () => {
  const contraction = createMove({
    ...createSimilarity({scale: 0.33, x: 0.6}),
    weight: 0.1,
  });
  const outerRadius = 0.6 / (1 - 0.33);

  const {x, y} = runBurnIn(buildProject({moves: [ROTATION, contraction]}), {})
    .state.walkers;

  const radii = x.map((value, index) => Math.hypot(value, y[index]));
  expect(Math.max(...radii)).toBeLessThan(outerRadius + 0.002);
  expect(Math.min(...radii)).toBeGreaterThan(0.6 - 0.33 * outerRadius - 0.002);
});

it('is bounded by the samples that follow if the walkers never converge', () => {
  const {roundCount} = runBurnIn(buildProject({moves: [ROTATION]}), {
    sampleCount: 10240,
  });

  expect(roundCount).toBe(80);
});

it('ends with the same random numbers however long it lasts', () => {
  const project = buildProject({moves: [ROTATION]});

  const [short, long] = [1000, 10000].map((sampleCount) =>
    runBurnIn(project, {sampleCount}),
  );

  expect(long.roundCount).toBeGreaterThan(short.roundCount);
  expect(long.state.randomState).toEqual(short.state.randomState);
});
