import {quantize} from 'gifenc';
import tinycolor from 'tinycolor2';

import {interpolateLinear} from '../math/scalar';
import {createEvenStops} from './stop-edits';

const MAX_SAMPLE_COUNT = 8192;
const MIN_ALPHA = 128;
const CLUSTER_COUNT = 24;
const MAX_STOP_COUNT = 7;

/** In RGB units. A cluster closer than this to a chosen one adds no visible color. */
const MIN_COLOR_DISTANCE = 24;

/** Added to a cluster's chroma in its score, so that a distinct gray can still be chosen. */
const CHROMA_BIAS = 128;

/** The HSV value to which black is raised. A darker stop would hide part of an image. */
const MIN_VALUE = 0.35;

/** Restores the saturation that averaging a cluster removes. */
const SATURATION_GAIN = 1.15;

const getDistance = (first, second) =>
  Math.hypot(...first.map((channel, index) => channel - second[index]));

const getChroma = (color) => Math.max(...color) - Math.min(...color);

const parseColor = ([r, g, b]) => tinycolor({r, g, b});

function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the RGBA bytes of evenly spaced pixels, without the transparent ones. */
function sampleOpaquePixels({width, height, pixels}) {
  const stride = 4 * Math.ceil((width * height) / MAX_SAMPLE_COUNT);
  const bytes = [];
  for (let offset = 0; offset < pixels.length; offset += stride) {
    if (pixels[offset + 3] >= MIN_ALPHA) {
      bytes.push(pixels[offset], pixels[offset + 1], pixels[offset + 2], 255);
    }
  }
  return new Uint8Array(bytes);
}

/** Farthest-point selection weighted by chroma, so that a small vivid area gets a stop. */
function selectDistinctColors(clusters) {
  const colors = [findMaxBy(clusters, getChroma)];
  const getNearestDistance = (cluster) =>
    Math.min(...colors.map((color) => getDistance(cluster, color)));
  const getScore = (cluster) =>
    getNearestDistance(cluster) * (getChroma(cluster) + CHROMA_BIAS);
  while (colors.length < MAX_STOP_COUNT) {
    const candidates = clusters.filter(
      (cluster) => getNearestDistance(cluster) >= MIN_COLOR_DISTANCE,
    );
    if (candidates.length === 0) {
      break;
    }
    colors.push(findMaxBy(candidates, getScore));
  }
  return colors;
}

/** A nearest-neighbor path from the darkest color, since a blend of distant colors is gray. */
function sortByProximity(colors) {
  const path = [
    findMaxBy(colors, (color) => -parseColor(color).getBrightness()),
  ];
  while (path.length < colors.length) {
    const remainingColors = colors.filter((color) => !path.includes(color));
    path.push(
      findMaxBy(remainingColors, (color) => -getDistance(color, path.at(-1))),
    );
  }
  return path;
}

/** Scales the HSV values of `colors` so that the largest is 1, and returns them as `#rrggbb`. */
function normalizeColors(colors) {
  const maxValue = Math.max(1, ...colors.flat()) / 255;
  return colors.map((color) => {
    const {h, s, v} = parseColor(color).toHsv();
    return tinycolor({
      h,
      s: Math.min(1, s * SATURATION_GAIN),
      v: interpolateLinear(MIN_VALUE, 1, v / maxValue),
    }).toHexString();
  });
}

/**
 * @param {import('../service-types').Frame} image
 * @returns {import('../engine/palette').PaletteStop[] | null} A gradient of the distinct colors of
 *   `image`, or `null` if it has fewer than two.
 */
export function extractStops(image) {
  const samples = sampleOpaquePixels(image);
  if (samples.length === 0) {
    return null;
  }
  const colors = selectDistinctColors(
    quantize(samples, CLUSTER_COUNT, {format: 'rgb444'}),
  );
  return colors.length < 2
    ? null
    : createEvenStops(normalizeColors(sortByProximity(colors)));
}
