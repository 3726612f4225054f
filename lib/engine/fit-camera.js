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
 * Frames the 2nd to 98th percentile of a short run, at the camera's current rotation.
 * @param {import('../project/types').Project} project
 * @returns {import('./camera').Camera | null} `null` if nothing is plotted. A dot keeps the current
 *   zoom. The caller clamps `zoom` to its limits.
 */
export function fitCamera(project) {
  const {camera} = project;
  const rotation = createSimilarity({angle: convertToRadians(camera.rotation)});
  const points = samplePoints(project).map((point) =>
    applyAffine(rotation, point),
  );
  const horizontal = fitAxis(points.map((point) => point.x));
  const vertical = fitAxis(points.map((point) => point.y));
  const radius = Math.max(horizontal.radius, vertical.radius);
  if (!Number.isFinite(radius)) {
    return null;
  }
  const center = applyAffine(invertAffine(rotation), {
    x: horizontal.center,
    y: vertical.center,
  });
  return {
    cx: center.x,
    cy: center.y,
    zoom: radius < MIN_RADIUS ? camera.zoom : 1 / radius,
    rotation: camera.rotation,
  };
}
