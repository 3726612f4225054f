import {createBend} from '../../lib/engine/bends';
import {createSimilarity, IDENTITY_AFFINE} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {
  describeTarget,
  formatProbability,
} from '../../lib/project/describe-target';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';

it.each([
  [
    createSimilarity({scale: 0.9, angle: Math.PI / 6}),
    'It turns the picture 30° clockwise and shrinks it to 90%.',
  ],
  [createSimilarity({x: -1, y: -1}), 'It slides the picture up and left.'],
  [
    {a: -1, e: 1, bends: [createBend('swirl')]},
    'It flips the picture over and bends it with Swirl.',
  ],
  [IDENTITY_AFFINE, 'It leaves every point where it is.'],
  [{a: 1, b: 0.5, e: Math.sqrt(0.75)}, 'It slants the picture by 30°.'],
  [{a: 1.05, e: 0.95}, 'It stretches the picture one way.'],
  [{a: 0}, 'It flattens the picture into a line.'],
  [{a: 0, e: 0}, 'It gathers the picture into one spot.'],
  [
    {a: 3, e: 3, post: createSimilarity({scale: 0.1})},
    'It shrinks the picture to 30%.',
  ],
  [
    {bends: [createBend('swirl')], post: createSimilarity({x: 1})},
    'It shrinks the picture to 50% and bends it with Swirl. Then it slides the result to the right.',
  ],
])('describes %j', (fields, expectedSentence) => {
  expect(describeTarget(createMove(fields)).sentence).toBe(expectedSentence);
});

it("takes the size of Cherry Tree's trunk from its post affine", () => {
  const {sentence} = describeTarget(
    buildVersion1Preset('Cherry Tree').moves[2],
  );

  expect(sentence).toMatch(/Then it shrinks the result/);
  expect(sentence).not.toMatch(/grows/);
});

it('leaves the size before a bend out of the summary', () => {
  const move = createMove({a: 3, e: 3, bends: [createBend('bubble')]});

  expect(describeTarget(move).summary).toBe('bends');
});

it('gives directions as a rotated camera shows them', () => {
  const move = createMove(createSimilarity({x: 1}));

  expect(describeTarget(move, -90).sentence).toBe('It slides the picture up.');
});

it.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.25, '25%'],
  [0.999, '>99%'],
  [1, '100%'],
])('formats the probability %p', (probability, expectedText) => {
  expect(formatProbability(probability)).toBe(expectedText);
});
