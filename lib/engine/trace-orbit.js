import {applyAffine} from './affine';
import {createViewAffine} from './camera';
import {createRandom} from './random';
import {samplePoints} from './sample-points';
import {createSymmetryAffines} from './symmetry';
import {compileTransform, pickMove, transformPoints} from './transform';
import {getDistance} from './vector';

/** Segments that each trace aims for, and start points that it may try. */
const SEGMENT_COUNT = 5;
const MAX_START_POINT_COUNT = 200;

/** As a share of the view. A shorter segment would not be seen. */
const MIN_SEGMENT_LENGTH = 0.08;

/** @typedef {{from: import('./affine').Point, to: import('./affine').Point}} Segment */

/**
 * Real steps of the iteration, in world coordinates.
 * @typedef {object} Trace
 * @property {Segment[]} orbitSegments One point through a random sequence of Moves.
 * @property {Segment[][]} moveSegments For each Move, points of the picture and where it sends them.
 * @property {Segment[]} symmetrySegments From one point through its symmetric copies.
 * @property {Segment[]} lensSegments Points before and after the Lens.
 * @property {import('./sample-points').ColoredPoint[]} samples Plotted points.
 */

function createVisibilityTest(camera) {
  const viewAffine = createViewAffine(camera, {width: 1, height: 1});
  const isInView = ({x, y}) => x >= 0 && x <= 1 && y >= 0 && y <= 1;
  return (segment) => {
    const from = applyAffine(viewAffine, segment.from);
    const to = applyAffine(viewAffine, segment.to);
    return (
      isInView(from) &&
      isInView(to) &&
      getDistance(from, to) >= MIN_SEGMENT_LENGTH
    );
  };
}

/** Follows each start point through `mapPoint` for as long as its segments are visible. */
function traceSegments(mapPoint, startPoints, {isVisible, isRepeated}) {
  const createSegment = (from) => ({from, to: mapPoint(from)});
  const segments = [];
  for (const startPoint of startPoints) {
    let segment = createSegment(startPoint);
    while (segment && isVisible(segment) && segments.length < SEGMENT_COUNT) {
      segments.push(segment);
      segment = isRepeated && createSegment(segment.to);
    }
  }
  if (segments.length > 0) {
    return segments;
  }
  return startPoints
    .slice(0, SEGMENT_COUNT)
    .map(createSegment)
    .filter(({to}) => Number.isFinite(to.x + to.y));
}

function traceSymmetry(project, startPoints, isVisible) {
  const affines = createSymmetryAffines(project);
  const candidates = startPoints.map((point) => {
    const copies = affines.map((affine) => applyAffine(affine, point));
    return copies.slice(1).map((to, index) => ({from: copies[index], to}));
  });
  return (
    candidates.find((segments) => segments.every(isVisible)) ??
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
  const isVisible = createVisibilityTest(project.camera);
  const startPoints = samplePoints({...project, lens: null}).slice(
    -MAX_START_POINT_COUNT,
  );
  const traceTargets = (getTarget, isRepeated) =>
    traceSegments(
      (point) =>
        transformPoints(compileTransform(getTarget(), random), [point])[0],
      startPoints,
      {isVisible, isRepeated},
    );
  return {
    orbitSegments: traceTargets(() => pickMove(project.moves, random), true),
    moveSegments: project.moves.map((move) => traceTargets(() => move, true)),
    symmetrySegments: traceSymmetry(project, startPoints, isVisible),
    lensSegments: project.lens?.enabled
      ? traceTargets(() => project.lens, false)
      : [],
    samples: samplePoints(project),
  };
}
