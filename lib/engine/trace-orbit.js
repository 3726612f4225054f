import {applyAffine} from '../math/affine';
import {createRandom} from '../math/random';
import {getDistance} from '../math/vector';
import {createViewAffine} from './camera';
import {samplePoints} from './sample-points';
import {createMovePicker} from './sampling/step-assignment';
import {createSymmetryAffines} from './symmetry';
import {compileTransform, transformPoints} from './transform';
import {getTransitionProbabilities, hasTransitionWeights} from './transitions';

const MAX_SEGMENT_COUNT = 5;

/** Bounds the search for visible segments. */
const MAX_START_POINT_COUNT = 200;

/** The iterations of the orbit in which a visible run is sought, and those skipped before them. */
const ORBIT_ITERATION_COUNT = 400;
const BURN_IN_ITERATION_COUNT = 20;

/** A visible point keeps this fraction of the central square's side from its edges. */
const VIEW_MARGIN = 0.05;

/** As a fraction of the central square's side. A shorter segment would not be seen. */
const MIN_SEGMENT_LENGTH = 0.08;

const NO_SYMMETRY = {symmetry: 1, isMirrored: false};

/** @typedef {{from: import('../math/affine').Point, to: import('../math/affine').Point}} Segment */

/**
 * Real steps of the iteration, in world coordinates.
 * @typedef {object} Trace
 * @property {Segment[]} orbitSegments One point through a random sequence of Moves.
 * @property {Segment[][]} moveSegments For each Move, points of the image and where it sends them.
 * @property {Segment[]} symmetrySegments The path from one point through its symmetric copies.
 * @property {Segment[]} lensSegments Points before and after the Lens.
 * @property {import('./sample-points').ColoredPoint[]} samples Plotted points.
 */

function createVisibilityTests(camera) {
  const viewAffine = createViewAffine(camera, {width: 1, height: 1});
  const convertToView = (point) => applyAffine(viewAffine, point);
  const getPointExtent = (point) => {
    const {x, y} = convertToView(point);
    return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5));
  };
  const isPointVisible = (point) => getPointExtent(point) <= 0.5 - VIEW_MARGIN;
  const isSegmentVisible = ({from, to}) =>
    isPointVisible(from) &&
    isPointVisible(to) &&
    getDistance(convertToView(from), convertToView(to)) >= MIN_SEGMENT_LENGTH;
  const getExtent = ({from, to}) =>
    Math.max(getPointExtent(from), getPointExtent(to));
  /** Returns the finite `segments` that need the least zooming out. */
  const selectNearestSegments = (segments) =>
    segments
      .filter((segment) => Number.isFinite(getExtent(segment)))
      .sort((first, second) => getExtent(first) - getExtent(second))
      .slice(0, MAX_SEGMENT_COUNT);
  return {isPointVisible, isSegmentVisible, selectNearestSegments};
}

/** Prefers visible points. It takes them at a stride, because `points` are grouped by Move. */
function selectStartPoints(points, isPointVisible) {
  const visiblePoints = points.filter(isPointVisible);
  const candidates = visiblePoints.length > 0 ? visiblePoints : points;
  const stride = Math.ceil(candidates.length / MAX_START_POINT_COUNT);
  return candidates.filter((_, index) => index % stride === 0);
}

/**
 * Maps each start point by `mapPoint`, and again while the segments are visible if `isRepeated`.
 * If no segment is visible, it returns those nearest to the view.
 */
function traceSegments(
  mapPoint,
  startPoints,
  {isSegmentVisible, selectNearestSegments, isRepeated},
) {
  const createSegment = (from) => ({from, to: mapPoint(from)});
  const segments = [];
  for (const startPoint of startPoints) {
    let segment = createSegment(startPoint);
    while (
      segment &&
      isSegmentVisible(segment) &&
      segments.length < MAX_SEGMENT_COUNT
    ) {
      segments.push(segment);
      segment = isRepeated && createSegment(segment.to);
    }
  }
  return segments.length > 0
    ? segments
    : selectNearestSegments(startPoints.map(createSegment));
}

/** Iterates one point by `moves`, and returns the run of segments of which most are visible. */
function traceRandomMoves({moves, mapFunctions, startPoint, random}, tests) {
  const segments = [];
  let from = startPoint;
  let previousMove = null;
  for (
    let index = -BURN_IN_ITERATION_COUNT;
    index < ORBIT_ITERATION_COUNT;
    index++
  ) {
    const pickMoveIndex = createMovePicker(moves, previousMove, random);
    const moveIndex = pickMoveIndex();
    const to = mapFunctions[moveIndex](from);
    if (index >= 0) {
      segments.push({from, to});
    }
    from = to;
    previousMove = moves[moveIndex];
  }
  const bestRun = segments
    .map((_, index) =>
      segments
        .slice(index, index + MAX_SEGMENT_COUNT)
        .filter(tests.isSegmentVisible),
    )
    .reduce((best, run) => (run.length > best.length ? run : best));
  return bestRun.length > 0 ? bestRun : tests.selectNearestSegments(segments);
}

function traceSymmetry(project, startPoints, isSegmentVisible) {
  const affines = createSymmetryAffines(project);
  const candidates = startPoints.map((point) => {
    const copies = affines.map((affine) => applyAffine(affine, point));
    return copies.slice(1).map((to, index) => ({from: copies[index], to}));
  });
  return (
    candidates.find((segments) => segments.every(isSegmentVisible)) ??
    candidates[0] ??
    []
  );
}

/**
 * @param {import('../project/types').Project} project
 * @returns {Trace}
 */
export function traceOrbit(project) {
  const {moves, lens} = project;
  const random = createRandom(0);
  const tests = createVisibilityTests(project.camera);
  const createMapFunction = (target) => {
    const transform = compileTransform(target, random);
    return (point) => transformPoints(transform, [point])[0];
  };
  const mapFunctions = moves.map(createMapFunction);
  // Plotted symmetry follows the Lens, so no walker visits the copies that it makes.
  const isSymmetryPlotted = project.symmetryMode === 'plotted';
  /** Returns results of the Moves that pass `isSourceMove`, hidden or not. */
  const sampleStartPoints = (isSourceMove) =>
    selectStartPoints(
      samplePoints({
        ...project,
        ...(isSymmetryPlotted && NO_SYMMETRY),
        lens: null,
        moves: moves.map((move) => ({
          ...move,
          opacity: isSourceMove(move) ? 1 : 0,
        })),
      }),
      tests.isPointVisible,
    );
  const startPoints = sampleStartPoints(() => true);
  const getMoveStartPoints = (moveIndex) =>
    hasTransitionWeights(moves)
      ? sampleStartPoints(
          (move) => getTransitionProbabilities(moves, move)[moveIndex] > 0,
        )
      : startPoints;
  const samples = samplePoints(project);
  return {
    orbitSegments:
      startPoints.length > 0
        ? traceRandomMoves(
            {moves, mapFunctions, startPoint: startPoints[0], random},
            tests,
          )
        : [],
    moveSegments: mapFunctions.map((mapPoint, moveIndex) =>
      traceSegments(mapPoint, getMoveStartPoints(moveIndex), {
        ...tests,
        isRepeated:
          getTransitionProbabilities(moves, moves[moveIndex])[moveIndex] > 0,
      }),
    ),
    symmetrySegments: traceSymmetry(
      project,
      isSymmetryPlotted
        ? selectStartPoints(samples, tests.isPointVisible)
        : startPoints,
      tests.isSegmentVisible,
    ),
    lensSegments: lens?.enabled
      ? traceSegments(createMapFunction(lens), startPoints, tests)
      : [],
    samples,
  };
}
