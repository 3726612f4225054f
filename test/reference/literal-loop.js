import {createRandom} from '../../lib/math/random';

/** Written apart from the engine's own formulas. */
const FORMULAS = {
  linear: ({x, y}) => ({x, y}),
  sinusoidal: ({x, y}) => ({x: Math.sin(x), y: Math.sin(y)}),
  spherical: ({x, y}) => ({x: x / (x * x + y * y), y: y / (x * x + y * y)}),
};

const applyCoefficients = ({a, b, c, d, e, f}, {x, y}) => ({
  x: a * x + b * y + c,
  y: d * x + e * y + f,
});

function sumBends(bends, point) {
  return bends.reduce(
    (sum, {type, amount}) => {
      const {x, y} = FORMULAS[type](point);
      return {x: sum.x + amount * x, y: sum.y + amount * y};
    },
    {x: 0, y: 0},
  );
}

function applyTarget(target, bends, point) {
  const input = applyCoefficients(target, point);
  const output = bends.length > 0 ? sumBends(bends, input) : input;
  return target.post ? applyCoefficients(target.post, output) : output;
}

function applySymmetry({symmetry, isMirrored}, {x, y}, random) {
  const angle = (2 * Math.PI * Math.floor(random() * symmetry)) / symmetry;
  const sign = isMirrored && random() < 0.5 ? -1 : 1;
  return {
    x: sign * (x * Math.cos(angle) - y * Math.sin(angle)),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Uses rejection sampling, unlike the engine. No transition weight may exceed 1. */
function pickRandomMove(moves, previousMove, maxWeight, random) {
  const move = moves[Math.floor(random() * moves.length)];
  const multiplier = previousMove?.transitionWeights[move.id] ?? 1;
  return random() * maxWeight < move.weight * multiplier
    ? move
    : pickRandomMove(moves, previousMove, maxWeight, random);
}

/**
 * Runs the iteration with a single walker, one step at a time, as a reference for the batched
 * sampler. The view is the square from −1 to 1.
 * @param {import('../../lib/project/types').Project} project
 * @param {{side: number, iterationCount: number}} options
 * @returns {{counts: number[], colorSums: number[]}} Hits and summed color index of each pixel.
 */
export function runLiteralLoop(project, {side, iterationCount}) {
  const {moves, lens, symmetryMode} = project;
  const random = createRandom(12345);
  const counts = new Array(side * side).fill(0);
  const colorSums = new Array(side * side).fill(0);
  const maxWeight = Math.max(...moves.map((move) => move.weight));
  let point = {x: 2 * random() - 1, y: 2 * random() - 1};
  let color = random();
  let move = null;
  for (let iteration = -20; iteration < iterationCount; iteration++) {
    move = pickRandomMove(moves, move, maxWeight, random);
    point = applyTarget(move, move.bends, point);
    color = color * (1 - move.colorSpeed) + move.colorIndex * move.colorSpeed;
    if (symmetryMode === 'iterated') {
      point = applySymmetry(project, point, random);
    }
    let plotted = lens?.enabled
      ? applyTarget(lens, lens.bend ? [lens.bend] : [], point)
      : point;
    if (symmetryMode === 'plotted') {
      plotted = applySymmetry(project, plotted, random);
    }
    const isInView = Math.abs(plotted.x) < 1 && Math.abs(plotted.y) < 1;
    if (iteration >= 0 && isInView && random() < move.opacity) {
      const column = Math.floor(((plotted.x + 1) * side) / 2);
      const row = Math.floor(((plotted.y + 1) * side) / 2);
      counts[row * side + column]++;
      colorSums[row * side + column] += color;
    }
  }
  return {counts, colorSums};
}
