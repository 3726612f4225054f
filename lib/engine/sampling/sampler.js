import {composeAffines, IDENTITY_AFFINE} from '../../math/affine';
import {bindRandomState, createRandomState} from '../../math/random';
import {createSymmetryAffines} from '../symmetry';
import {applyBends, compileTransform, createPointBuffer} from '../transform';
import {createMovePicker, createStepAssigner} from './step-assignment';
import {
  cloneWalkers,
  createWalkers,
  createWalkerStep,
  decrementSkipCounts,
  seedEscapedWalkers,
  stepWalkers,
  transformWalkers,
  WALKER_COUNT,
} from './walkers';

const IDENTITY_LENS = {...IDENTITY_AFFINE, bend: null, post: null};

/**
 * The serializable state from which a sampler continues.
 * @typedef {object} SamplerState
 * @property {import('./walkers').Walkers} walkers
 * @property {import('../../math/random').RandomState} randomState
 */

/**
 * The samples of one symmetric copy, at every `stride`-th walker index from `start` on.
 * @typedef {object} Samples
 * @property {import('../bends').PointBuffer} points
 * @property {import('../../math/affine').Affine} affine Maps `points` to world coordinates.
 * @property {Float64Array} color
 * @property {Uint8Array} isHidden Nonzero for a sample that must not be plotted.
 * @property {number} start
 * @property {number} stride
 */

/**
 * @typedef {object} Sampler
 * @property {(roundCount?: number) => void} runRounds A round iterates every walker once.
 * @property {(visitor: (samples: Samples) => void, isSingleCopy?: boolean) => void} visitSamples
 *   Visits every symmetric copy of each walker, or one random copy if `isSingleCopy`.
 * @property {() => SamplerState} getState Later rounds overwrite the result.
 */

/**
 * @param {import('../../project/types').Project} project
 * @param {number} seed
 * @returns {SamplerState} Newly seeded walkers.
 */
export function createSamplerState({moves}, seed) {
  const randomState = createRandomState(seed);
  const random = bindRandomState(randomState);
  const walkers = createWalkers();
  seedEscapedWalkers(walkers, random);
  walkers.moveIndex = walkers.moveIndex.map(
    createMovePicker(moves, null, random),
  );
  return {walkers, randomState};
}

/**
 * An iterated symmetry rotates a point before its next Move. A Move therefore has one step for each
 * of `rotations`, multiplied into its affine, and the rotation itself costs nothing.
 */
function compileMove(move, rotations, random) {
  const transform = compileTransform(move, random);
  const steps = rotations.map((rotation) =>
    createWalkerStep(composeAffines(transform.affine, rotation), move),
  );
  return {transform, steps, opacity: move.opacity};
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
 * Creates the chaos game for `project`. Each round sorts the walkers by the Move that they take, so
 * that every formula runs as one tight loop, which is 2 to 3 times as fast on Hermes.
 * @param {import('../../project/types').Project} project
 * @param {SamplerState} state Not modified.
 * @param {{isSorted?: boolean}} [options] See `createStepAssigner`.
 * @returns {Sampler}
 */
export function createSampler(project, state, {isSorted = false} = {}) {
  const {fraction, carry} = state.randomState;
  const randomState = {fraction, carry};
  const random = bindRandomState(randomState);
  const symmetryAffines = createSymmetryAffines(project);
  const rotations =
    project.symmetryMode === 'iterated' ? symmetryAffines : [IDENTITY_AFFINE];
  const moves = project.moves.map((move) =>
    compileMove(move, rotations, random),
  );
  const assignSteps = createStepAssigner(project.moves, {
    rotationCount: rotations.length,
    random,
    isSorted,
  });
  const lens = compileTransform(
    project.lens?.enabled ? project.lens : IDENTITY_LENS,
    random,
  );
  const copies = symmetryAffines.map((symmetryAffine) =>
    compileCopy(lens, symmetryAffine, project.symmetryMode),
  );
  // The post affine is part of each copy's affine.
  const lensWithoutPost = {...lens, post: null};
  const bendInput = createPointBuffer(WALKER_COUNT);
  const isHidden = new Uint8Array(WALKER_COUNT);
  let walkers = cloneWalkers(state.walkers);
  let output = createWalkers();
  let isAnySkipped = true;

  function applyMoves(assignment) {
    const {boundaries} = assignment;
    // The positions of a bent Move go to `bendInput`, and its colors straight to `output`.
    const bentOutput = {x: bendInput.x, y: bendInput.y, color: output.color};
    moves.forEach(({transform, steps}, moveIndex) => {
      const stepOutput = transform.isAffine ? output : bentOutput;
      const firstStepIndex = moveIndex * steps.length;
      const moveStart = boundaries[firstStepIndex];
      let end = moveStart;
      for (let index = 0; index < steps.length; index++) {
        const start = end;
        end = boundaries[firstStepIndex + index + 1];
        stepWalkers(walkers, stepOutput, start, end, steps[index], assignment);
      }
      if (!transform.isAffine) {
        applyBends(transform, bendInput, output, moveStart, end);
      }
      output.moveIndex.fill(moveIndex, moveStart, end);
    });
  }

  /** Hides the skipped walkers, and the fraction of each step's slice that its opacity omits. */
  function hideSamples({boundaries}) {
    isHidden.set(walkers.skipCount);
    moves.forEach(({steps, opacity}, moveIndex) => {
      for (let index = 0; opacity < 1 && index < steps.length; index++) {
        const start = boundaries[moveIndex * steps.length + index];
        const end = boundaries[moveIndex * steps.length + index + 1];
        const plottedCount = Math.floor((end - start) * opacity + random());
        isHidden.fill(1, start + plottedCount, end);
      }
    });
  }

  function runRound() {
    const assignment = assignSteps(walkers);
    applyMoves(assignment);
    output.skipCount.fill(0);
    isAnySkipped &&= decrementSkipCounts(walkers, output, assignment);
    [walkers, output] = [output, walkers];
    isAnySkipped = seedEscapedWalkers(walkers, random) || isAnySkipped;
    hideSamples(assignment);
  }

  /** Writes to `output`, which is unused between two rounds. */
  function applyLens(selectedCopies) {
    const stride = selectedCopies.length;
    selectedCopies.forEach(({lensAffine}, start) =>
      transformWalkers(walkers, bendInput, start, stride, lensAffine),
    );
    applyBends(lensWithoutPost, bendInput, output, 0, WALKER_COUNT);
    return output;
  }

  /** Visits each walker once. `selectedCopies` are interleaved, so each gets walkers of every Move. */
  function visitCopies(visitor, selectedCopies) {
    const points = lens.isAffine ? walkers : applyLens(selectedCopies);
    const stride = selectedCopies.length;
    selectedCopies.forEach(({affine}, start) =>
      visitor({points, affine, color: walkers.color, isHidden, start, stride}),
    );
  }

  function visitSamples(visitor, isSingleCopy = false) {
    if (isSingleCopy) {
      const firstIndex = Math.floor(random() * copies.length);
      visitCopies(visitor, [
        ...copies.slice(firstIndex),
        ...copies.slice(0, firstIndex),
      ]);
    } else {
      copies.forEach((copy) => visitCopies(visitor, [copy]));
    }
  }

  return {
    runRounds(roundCount = 1) {
      for (let index = 0; index < roundCount; index++) {
        runRound();
      }
    },
    visitSamples,
    getState: () => ({walkers, randomState}),
  };
}
