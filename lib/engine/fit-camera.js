import {applyAffine, createSimilarity, invertAffine} from '../math/affine';
import {convertToRadians} from '../math/scalar';
import {samplePoints} from './sample-points';

/** Fraction of the points ignored at each end of each axis, since many bends yield distant outliers. */
const OUTLIER_FRACTION = 0.02;

/** Bounds of the ratio of the view's extent to the inliers' extent. */
const MIN_MARGIN = 1.08;
const MAX_MARGIN = 1.4;

/** An extent below this many world units is a dot. */
const MIN_RADIUS = 1e-6;

/** Frames the inliers, and also the outliers that are near them, such as the tips of petals. */
function fitAxis(coordinates) {
  const sorted = new Float64Array(coordinates).sort();
  const lastIndex = sorted.length - 1;
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  const inlierMin = sorted[outlierCount];
  const inlierMax = sorted[lastIndex - outlierCount];
  const padding = ((inlierMax - inlierMin) * (MAX_MARGIN / MIN_MARGIN - 1)) / 2;
  const min = Math.max(sorted[0], inlierMin - padding);
  const max = Math.min(sorted[lastIndex], inlierMax + padding);
  return {center: (min + max) / 2, radius: (MIN_MARGIN * (max - min)) / 2};
}

/**
 * A rectangle around an image, in world units.
 * @typedef {object} Bounds
 * @property {import('../math/affine').Point} center
 * @property {import('../math/affine').Point} radii Half of its width and of its height.
 * @property {number} rotation The rotation of the camera in whose view it is upright.
 */

/**
 * Encloses the 2nd to 98th percentile of a short run, at the camera's current rotation.
 * @param {import('../project/types').Project} project
 * @returns {Bounds | null} `null` if nothing is plotted. A dot has the radii of the current view.
 */
export function measureBounds(project) {
  const {rotation, zoom} = project.camera;
  const toView = createSimilarity({angle: convertToRadians(rotation)});
  const points = samplePoints(project).map((point) =>
    applyAffine(toView, point),
  );
  const horizontal = fitAxis(points.map((point) => point.x));
  const vertical = fitAxis(points.map((point) => point.y));
  const radius = Math.max(horizontal.radius, vertical.radius);
  if (!Number.isFinite(radius)) {
    return null;
  }
  const center = applyAffine(invertAffine(toView), {
    x: horizontal.center,
    y: vertical.center,
  });
  const radii =
    radius < MIN_RADIUS
      ? {x: 1 / zoom, y: 1 / zoom}
      : {x: horizontal.radius, y: vertical.radius};
  return {center, radii, rotation};
}

/**
 * @param {import('../project/types').Project} project
 * @returns {import('./camera').Camera | null} The camera whose central square shows all of
 *   `measureBounds(project)`. The caller clamps `zoom` to its limits.
 */
export function fitCamera(project) {
  const bounds = measureBounds(project);
  return (
    bounds && {
      cx: bounds.center.x,
      cy: bounds.center.y,
      zoom: 1 / Math.max(bounds.radii.x, bounds.radii.y),
      rotation: bounds.rotation,
    }
  );
}
