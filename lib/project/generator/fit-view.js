import {REFERENCE_DENSITY} from '../../engine/exposure';
import {fitCamera} from '../../engine/fit-camera';
import {clampToRange} from '../../math/scalar';
import {clampZoom} from '../camera-edits';
import {LIMITS} from '../limits';

/** Slightly above 1, so that the brightest areas are overexposed. */
const HIGHLIGHT_ALPHA = 1.05;

/**
 * @param {import('../types').Project} project
 * @returns {import('../types').Project} `project` with a fitted camera, unless nothing is plotted.
 */
export function fitProjectCamera(project) {
  const camera = clampZoom(fitCamera(project) ?? project.camera);
  return {...project, camera, exposureView: camera};
}

/**
 * @param {import('./measure-image').ImageMetrics} metrics
 * @returns {number} The brightness that tone maps the highlights to `HIGHLIGHT_ALPHA` at gamma 1.
 */
export function computeBrightness({highlightDensity, peakDensity}) {
  const brightness =
    (HIGHLIGHT_ALPHA * Math.log1p(REFERENCE_DENSITY * peakDensity)) /
    Math.log1p(REFERENCE_DENSITY * highlightDensity);
  return clampToRange(brightness, LIMITS.brightness);
}
