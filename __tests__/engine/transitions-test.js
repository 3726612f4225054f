import {
  getMoveProbabilities,
  getTransitionProbabilities,
} from '../../lib/engine/transitions';
import {createMove} from '../../lib/project/create-project';

const buildMoves = (firstWeights, secondWeights = {}) => [
  createMove({id: 'first', weight: 1, transitionWeights: firstWeights}),
  createMove({id: 'second', weight: 3, transitionWeights: secondWeights}),
];

it('multiplies each weight by the transition weight of the previous Move', () => {
  const moves = buildMoves({first: 3});

  expect(getTransitionProbabilities(moves, moves[0])).toEqual([0.5, 0.5]);
});

it('uses the weights alone after a Move that allows no other', () => {
  const moves = buildMoves({first: 0, second: 0});

  expect(getTransitionProbabilities(moves, moves[0])).toEqual([0.25, 0.75]);
});

it('gives two alternating Moves equal probabilities, whatever their weights', () => {
  const moves = buildMoves({first: 0}, {second: 0});

  expect(getMoveProbabilities(moves)).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.5),
  ]);
});
