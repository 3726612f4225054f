import {createViewAffine} from '../engine/camera';
import {fitCamera} from '../engine/fit-camera';
import {sampleImage} from '../engine/frame-render';
import {createSymmetryAffines} from '../engine/symmetry';
import {applyAffine, composeAffines, invertAffine} from '../math/affine';
import {roundToDecimals} from '../math/scalar';
import {addVectors, getDistance, scaleVector} from '../math/vector';
import {clampZoom} from './camera-edits';

const PROBE_SIDE = 64;
const PROBE_OPTIONS = {
  width: PROBE_SIDE,
  height: PROBE_SIDE,
  sampleCount: 2 ** 16,
};

/** An image counts as symmetric from this correlation with its symmetric copy. */
const MIN_CORRELATION = 0.9;

/** Copies are too sparse to form an image if they cover less of the probe, both each and in all. */
const MIN_NONZERO_FRACTIONS = {copy: 0.03, total: 0.2};

/** As a fraction of the view's radius, the largest offset of a view that counts as centered. */
const MAX_CENTER_OFFSET = 0.15;

/** A centered view keeps its zoom while it shows this fraction of the samples that it showed. */
const MIN_RETAINED_FRACTION = 0.98;

/** @typedef {import('./types').Project} Project */

/**
 * @param {Pick<Project, 'symmetry' | 'isMirrored'>} project
 * @returns {boolean} Whether the project has a rotation or a mirror.
 */
export function hasSymmetry({symmetry, isMirrored}) {
  return symmetry > 1 || isMirrored;
}

const getCenter = ({cx, cy}) => ({x: cx, y: cy});

/** Returns the correlation, within its inscribed disc, of a probe with itself moved by `affine`. */
function correlateWithCopy({hitCounts, camera}, affine) {
  const viewAffine = createViewAffine(camera, PROBE_OPTIONS);
  const pixelAffine = composeAffines(
    composeAffines(viewAffine, affine),
    invertAffine(viewAffine),
  );
  const getDensity = ({x, y}) =>
    Math.log1p(hitCounts[Math.floor(y) * PROBE_SIDE + Math.floor(x)]);
  const radius = PROBE_SIDE / 2;
  let count = 0;
  let sum = 0;
  let squareSum = 0;
  let squaredError = 0;
  for (let y = 0.5; y < PROBE_SIDE; y++) {
    for (let x = 0.5; x < PROBE_SIDE; x++) {
      if (Math.hypot(x - radius, y - radius) < radius - 1) {
        const density = getDensity({x, y});
        count++;
        sum += density;
        squareSum += density ** 2;
        squaredError +=
          (density - getDensity(applyAffine(pixelAffine, {x, y}))) ** 2;
      }
    }
  }
  const variance = squareSum - sum ** 2 / count;
  return variance > 0 ? 1 - squaredError / (2 * variance) : 0;
}

/** Moves the center of `camera` to the nearest point that the symmetry leaves in place. */
function centerCamera(camera, project) {
  const affines = createSymmetryAffines(project);
  const sum = affines
    .map((affine) => applyAffine(affine, getCenter(camera)))
    .reduce(addVectors);
  const {x, y} = scaleVector(sum, 1 / affines.length);
  return {...camera, cx: roundToDecimals(x, 9), cy: roundToDecimals(y, 9)};
}

/** Samples `project` in its current view if that shows the symmetry, and otherwise in a fitted one. */
function sampleCenteredProbe(project, minVisibleFraction) {
  const sampleView = (camera) => ({
    camera,
    symmetryMode: project.symmetryMode,
    ...sampleImage({...project, camera}, PROBE_OPTIONS),
  });
  const camera = centerCamera(project.camera, project);
  const offset = getDistance(getCenter(camera), getCenter(project.camera));
  const probe = offset * camera.zoom <= MAX_CENTER_OFFSET && sampleView(camera);
  return probe && probe.visibleFraction >= minVisibleFraction
    ? probe
    : sampleView(
        centerCamera(clampZoom(fitCamera(project) ?? camera), project),
      );
}

function isSparse({hitCounts}, copyCount) {
  const {copy, total} = MIN_NONZERO_FRACTIONS;
  const nonzeroCounts = hitCounts.filter((count) => count > 0);
  return (
    nonzeroCounts.length / PROBE_SIDE ** 2 < Math.min(copyCount * copy, total)
  );
}

/**
 * Iterated symmetry changes the attractor, which blurs one that was shaped without it, and it
 * precedes the Lens, which can undo it. Plotted symmetry has neither problem.
 */
function chooseProbe(previousProject, project, sampleMode) {
  const wasIterated =
    previousProject.symmetryMode === 'iterated' && hasSymmetry(previousProject);
  const affines = createSymmetryAffines(project);
  const plottedProbe = sampleMode('plotted');
  if (!wasIterated && !isSparse(plottedProbe, affines.length)) {
    return plottedProbe;
  }
  const iteratedProbe = sampleMode('iterated');
  const isSymmetric =
    !project.lens?.enabled ||
    affines.every(
      (affine) => correlateWithCopy(iteratedProbe, affine) >= MIN_CORRELATION,
    );
  return isSymmetric ? iteratedProbe : plottedProbe;
}

/**
 * Chooses a mode and a view in which the symmetry of `project` is visible.
 * @param {object} options
 * @param {Project} options.project It must pass `hasSymmetry`.
 * @param {Project} options.previousProject `project` before its symmetry was edited.
 * @param {boolean} options.isModeFixed Only the view is chosen.
 * @returns {Pick<Project, 'symmetryMode' | 'camera'>}
 */
export function fitSymmetry({project, previousProject, isModeFixed}) {
  const minVisibleFraction =
    MIN_RETAINED_FRACTION *
    sampleImage(previousProject, PROBE_OPTIONS).visibleFraction;
  const sampleMode = (symmetryMode) =>
    sampleCenteredProbe({...project, symmetryMode}, minVisibleFraction);
  const {symmetryMode, camera} =
    isModeFixed || project.symmetryMode === 'plotted'
      ? sampleMode(project.symmetryMode)
      : chooseProbe(previousProject, project, sampleMode);
  return {symmetryMode, camera};
}
