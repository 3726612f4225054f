import {createProjectColorTable} from '../../../engine/palette';
import {getToneSettings} from '../../../engine/tone';
import {LINEAR_COUNT_THRESHOLD} from '../../../engine/tone-curve';
import {convertToRgb} from '../../color-table';
import {computeFlamePixel, getFlameIntensity} from '../flam3-model';
import {computePixels, measurePixelGroups} from '../pixel-groups';
import {fitTone} from '../tone-fit';

const BRIGHTNESS_DIGIT_COUNT = 4;

/** With these settings, a count of 1 has an alpha of 1. */
const UNIT_EXPOSURE = {
  countScale: 1,
  maxCount: 1,
  brightness: 1,
  gamma: 1,
  contrast: 1,
};

/**
 * @param {import('../../../project/types').Project} project
 * @returns {import('../../color-table').Rgb[]} Its color table as it looks at an alpha of 1, which
 *   includes the saturation and the blend mode.
 */
export function createFlameColors(project) {
  return computePixels(
    createProjectColorTable(project).map(({r, g, b}) => ({
      count: 1,
      color: [r, g, b],
    })),
    {...getToneSettings(project), ...UNIT_EXPOSURE},
  );
}

/**
 * Chooses the flam3 tone attributes that come closest to the image of `project`.
 * @param {import('../../../project/types').Project} project
 * @param {number} plottedFraction The fraction of flam3's iterations that plot a point.
 * @returns {Record<string, number>} Empty if no sample lands in the view.
 */
export function matchFlameTone(project, plottedFraction) {
  const {groups, exposure} = measurePixelGroups(project);
  if (groups.length === 0) {
    return {};
  }
  const tone = {...getToneSettings(project), ...exposure};
  const flameGroups = computePixels(
    groups.map(({color}) => ({count: 1, color})),
    {...tone, ...UNIT_EXPOSURE},
  ).map((color, index) => ({
    ...groups[index],
    color,
    density: groups[index].density * plottedFraction,
  }));
  const [{count, density}] = flameGroups;
  const thresholdIntensity = getFlameIntensity(
    (density * LINEAR_COUNT_THRESHOLD) / (count * exposure.countScale),
  );
  const background = convertToRgb(project.background);
  const {settings} = fitTone(flameGroups, computePixels(groups, tone), {
    getIntensity: (group) => getFlameIntensity(group.density),
    createSettings({gain, exponent, colorSetting}) {
      const brightness = Number(
        (gain ** (1 / exponent)).toPrecision(BRIGHTNESS_DIGIT_COUNT),
      );
      return {
        brightness,
        contrast: 1,
        gamma: 1 / exponent,
        gammaThreshold: brightness * thresholdIntensity,
        highlightPower: colorSetting,
        background,
      };
    },
    renderGroups: (flameTone) =>
      flameGroups.map((group) => computeFlamePixel(group, flameTone)),
  });
  return {
    brightness: settings.brightness,
    gamma: settings.gamma,
    gamma_threshold: settings.gammaThreshold,
    highlight_power: settings.highlightPower,
  };
}
