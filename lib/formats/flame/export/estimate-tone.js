import {REFERENCE_DENSITY} from '../../../engine/exposure';
import {getFlameIntensity} from '../flam3-model';

/** Densities of a dim pixel, a bright one and a typical peak, relative to the image's mean. */
const DIM_DENSITY = 0.25;
const BRIGHT_DENSITY = 10;
const PEAK_DENSITY = 40;

/**
 * Solves for the flam3 brightness and gamma that give a dim and a bright pixel the alpha that
 * `project` gives them. The peak density is assumed, because measuring it needs a render.
 * @param {import('../../../project/types').Project} project
 * @param {number} plottedShare The share of flam3's iterations that plot a point.
 * @returns {{brightness: number, gamma: number}}
 */
export function estimateFlameTone(project, plottedShare) {
  const worldArea = (2 / project.camera.zoom) ** 2;
  const [dim, bright] = [DIM_DENSITY, BRIGHT_DENSITY].map((density) => ({
    intensity: getFlameIntensity((density * plottedShare) / worldArea),
    alpha:
      ((project.brightness * Math.log1p(REFERENCE_DENSITY * density)) /
        Math.log1p(REFERENCE_DENSITY * PEAK_DENSITY)) **
      (1 / project.gamma),
  }));
  const gamma =
    Math.log(bright.intensity / dim.intensity) /
    Math.log(bright.alpha / dim.alpha);
  return {brightness: bright.alpha ** gamma / bright.intensity, gamma};
}
