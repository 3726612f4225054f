import {applyAffine} from '../math/affine';
import {createRandom} from '../math/random';
import {getDistance} from '../math/vector';
import {createViewAffine} from './camera';
import {samplePoints} from './sample-points';
import {createSymmetryAffines} from './symmetry';
import {compileTransform, pickRandomMove, transformPoints} from './transform';

const MAX_SEGMENT_COUNT = 5;

/** Bounds the search for visible segments. */
const MAX_START_POINT_COUNT = 200;

/** As a fraction of the central square's side. A shorter segment would not be seen. */
const MIN_SEGMENT_LENGTH = 0.08;

const NO_SYMMETRY = {symmetry: 1, isMirrored: false};

/** @typedef {{from: import('../math/affine').Point, to: import('../math/affine').Point}} Segment */

/**
 * Real steps of the iteration, in world coordinates.
 * @typedef {object} Trace
 * @property {Segment[]} orbitSegments One point through a random sequence of Moves.
 * @property {Segment[][]} moveSegments For each Move, points of the image and where it sends them.
 * @property {Segment[]} symmetrySegments From one point through its symmetric copies.
 * @property {Segment[]} lensSegments Points before and after the Lens.
 * @property {import('./sample-points').ColoredPoint[]} samples Plotted points.
 */

function createVisibilityTests(camera) {
  const viewAffine = createViewAffine(camera, {width: 1, height: 1});
  const convertToView = (point) => applyAffine(viewAffine, point);
  const isPointVisible = (point) => {
    const {x, y} = convertToView(point);
    return x >= 0 && x <= 1 && y >= 0 && y <= 1;
  };
  const isSegmentVisible = ({from, to}) =>
    isPointVisible(from) &&
    isPointVisible(to) &&
    getDistance(convertToView(from), convertToView(to)) >= MIN_SEGMENT_LENGTH;
  return {isPointVisible, isSegmentVisible};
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
 * If no segment is visible, it returns those of the first start points.
 */
function traceSegments(mapPoint, startPoints, {isSegmentVisible, isRepeated}) {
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
  if (segments.length > 0) {
    return segments;
  }
  return startPoints
    .slice(0, MAX_SEGMENT_COUNT)
    .map(createSegment)
    .filter(({to}) => Number.isFinite(to.x + to.y));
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
  const random = createRandom(0);
  const {isPointVisible, isSegmentVisible} = createVisibilityTests(
    project.camera,
  );
  // Plotted symmetry follows the Lens, so no walker visits the copies that it makes.
  const isSymmetryPlotted = project.symmetryMode === 'plotted';
  const walkerPoints = samplePoints({
    ...project,
    ...(isSymmetryPlotted && NO_SYMMETRY),
    lens: null,
  });
  const samples = samplePoints(project);
  const startPoints = selectStartPoints(walkerPoints, isPointVisible);
  const symmetryStartPoints = isSymmetryPlotted
    ? selectStartPoints(samples, isPointVisible)
    : startPoints;
  const traceTargets = (getTarget, isRepeated) =>
    traceSegments(
      (point) =>
        transformPoints(compileTransform(getTarget(), random), [point])[0],
      startPoints,
      {isSegmentVisible, isRepeated},
    );
  return {
    orbitSegments: traceTargets(
      () => pickRandomMove(project.moves, random),
      true,
    ),
    moveSegments: project.moves.map((move) => traceTargets(() => move, true)),
    symmetrySegments: traceSymmetry(
      project,
      symmetryStartPoints,
      isSegmentVisible,
    ),
    lensSegments: project.lens?.enabled
      ? traceTargets(() => project.lens, false)
      : [],
    samples,
  };
}
