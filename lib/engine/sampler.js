import {composeAffines, IDENTITY_AFFINE} from '../math/affine';
import {bindRandomState, createRandomState} from '../math/random';
import {createSymmetryAffines} from './symmetry';
import {
  applyBends,
  compileTransform,
  createPointBuffer,
  getTotalWeight,
} from './transform';
import {
  cloneWalkers,
  createPermutation,
  createWalkers,
  createWalkerStep,
  skipNextPlot,
  SKIPPED_ITERATION_COUNT,
  stepWalkers,
  transformWalkers,
  WALKER_COUNT,
} from './walkers';

const IDENTITY_LENS = {...IDENTITY_AFFINE, bend: null, post: null};

/**
 * An independent, serializable sequence of rounds. A round iterates every walker once.
 * @typedef {object} Stream
 * @property {import('./walkers').Walkers} walkers
 * @property {import('../math/random').RandomState} randomState
 * @property {number} roundIndex Negative during the burn-in, whose rounds yield no samples.
 */

/**
 * Receives the samples from `start` to `end`. Their world positions are the results of
 * `copyAffines[copyIndex]`; those with a negative color must not be plotted.
 * @typedef {(samples: import('./walkers').Walkers, start: number, end: number,
 *   copyIndex: number) => void} SampleVisitor
 */

/**
 * @typedef {object} Sampler
 * @property {import('../math/affine').Affine[]} copyAffines One for each symmetric copy.
 * @property {(visitSamples: SampleVisitor) => void} runRound
 * @property {() => Stream} getStream The state from which another sampler continues.
 */

/**
 * @param {number} seed
 * @param {number} [burnInRoundCount]
 * @returns {Stream}
 */
export function createStream(seed, burnInRoundCount = SKIPPED_ITERATION_COUNT) {
  return {
    walkers: createWalkers(),
    randomState: createRandomState(seed),
    roundIndex: -burnInRoundCount,
  };
}

/**
 * @param {Stream} stream
 * @returns {number} The rounds that `stream` must still run before it yields samples.
 */
export function getRemainingBurnIn({roundIndex}) {
  return Math.max(0, -roundIndex);
}

/**
 * An iterated symmetry rotates a point before its next Move. Each Move therefore has one step for
 * each rotation, multiplied into its affine, and the rotation itself costs nothing.
 */
function compileMoves(project, random) {
  const symmetryAffines =
    project.symmetryMode === 'iterated'
      ? createSymmetryAffines(project)
      : [IDENTITY_AFFINE];
  const totalWeight = getTotalWeight(project.moves);
  return project.moves.map((move) => {
    const transform = compileTransform(move, random);
    const steps = symmetryAffines.map((symmetryAffine) =>
      createWalkerStep(composeAffines(transform.affine, symmetryAffine), move),
    );
    const walkersPerStep =
      (WALKER_COUNT * move.weight) / (totalWeight * steps.length);
    return {transform, steps, walkersPerStep, opacity: move.opacity};
  });
}

/**
 * Splits the map from a walker to one symmetric copy into `lensAffine`, which precedes the Lens's
 * bends, and `affine`, which follows them. Without bends, `affine` is the whole map.
 */
function compileCopy(lens, symmetryAffine, symmetryMode) {
  const post = lens.post ?? IDENTITY_AFFINE;
  const [inner, outer] =
    symmetryMode === 'iterated'
      ? [composeAffines(lens.affine, symmetryAffine), post]
      : [lens.affine, composeAffines(symmetryAffine, post)];
  return lens.isAffine
    ? {lensAffine: null, affine: composeAffines(outer, inner)}
    : {lensAffine: inner, affine: outer};
}

/**
 * Creates the chaos game for `project`. Each round shuffles the walkers and gives each Move one
 * slice of them in proportion to its weight, so that every formula runs as one tight loop.
 * @param {import('../project/types').Project} project
 * @param {Stream} stream Not modified.
 * @param {boolean} [isEveryCopyPlotted] An iteration yields one sample for each symmetric copy,
 *   instead of one sample for a random copy.
 * @returns {Sampler}
 */
export function createSampler(project, stream, isEveryCopyPlotted = false) {
  const randomState = {
    fraction: stream.randomState.fraction,
    carry: stream.randomState.carry,
  };
  const random = bindRandomState(randomState);
  const moves = compileMoves(project, random);
  const lens = compileTransform(
    project.lens?.enabled ? project.lens : IDENTITY_LENS,
    random,
  );
  const copies = createSymmetryAffines(project).map((symmetryAffine) =>
    compileCopy(lens, symmetryAffine, project.symmetryMode),
  );
  // The post affine is part of each copy's affine.
  const lensWithoutPost = {...lens, post: null};
  const scratch = createPointBuffer(WALKER_COUNT);
  let walkers = cloneWalkers(stream.walkers);
  let output = createWalkers();
  let {roundIndex} = stream;

  /** Positions go to `scratch` for the bends to read; colors go straight to `output`. */
  const getBendInput = () => ({
    x: scratch.x,
    y: scratch.y,
    color: output.color,
  });

  function applyMoves() {
    const permutation = createPermutation(random);
    // The random start dithers the slice boundaries, so that fractional shares are exact on
    // average. Its margins keep rounding errors from moving the last boundary.
    let boundary = 0.000001 + 0.999998 * random();
    moves.forEach(({transform, steps, walkersPerStep, opacity}) => {
      const stepOutput = transform.isAffine ? output : getBendInput();
      const moveStart = boundary | 0;
      steps.forEach((step) => {
        const start = boundary | 0;
        boundary += walkersPerStep;
        const end = boundary | 0;
        stepWalkers(walkers, stepOutput, start, end, step, permutation, random);
        if (opacity < 1) {
          const plottedCount = ((end - start) * opacity + random()) | 0;
          skipNextPlot(output, start + plottedCount, end);
        }
      });
      if (!transform.isAffine) {
        applyBends(transform, stepOutput, output, moveStart, boundary | 0);
      }
    });
    [walkers, output] = [output, walkers];
  }

  /** Writes to `output`, which is unused between two calls of `applyMoves`. */
  function applyLens(lensAffine, start, end) {
    const input = getBendInput();
    transformWalkers(walkers, input, start, end, lensAffine);
    applyBends(lensWithoutPost, input, output, start, end);
    return output;
  }

  /** Gives each symmetric copy all walkers if `isEveryCopyPlotted`, and otherwise a random slice. */
  function visitCopies(visitSamples) {
    const sliceCount = isEveryCopyPlotted ? 1 : copies.length;
    const firstSliceIndex = (random() * sliceCount) | 0;
    copies.forEach(({lensAffine}, copyIndex) => {
      const sliceIndex = (firstSliceIndex + copyIndex) % sliceCount;
      const start = ((sliceIndex * WALKER_COUNT) / sliceCount) | 0;
      const end = (((sliceIndex + 1) * WALKER_COUNT) / sliceCount) | 0;
      const samples = lensAffine ? applyLens(lensAffine, start, end) : walkers;
      visitSamples(samples, start, end, copyIndex);
    });
  }

  return {
    copyAffines: copies.map((copy) => copy.affine),
    runRound(visitSamples) {
      applyMoves();
      if (roundIndex >= 0) {
        visitCopies(visitSamples);
      }
      roundIndex++;
    },
    getStream: () => ({walkers, randomState, roundIndex}),
  };
}
