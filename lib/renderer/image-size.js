import {BAND_MARGIN} from '../engine/render-rows';

/** Bounds of each side of an exported image, in pixels. */
export const IMAGE_DIMENSION_RANGE = {min: 16, max: 8192};

/** About the pixels of a band with its margins. They take 144 MB, and a record can address 2²⁴. */
const MAX_BAND_PIXEL_COUNT = 9e6;

/**
 * @param {number} dimension
 * @returns {boolean} Whether an exported image can have this width or height.
 */
export function isValidDimension(dimension) {
  const {min, max} = IMAGE_DIMENSION_RANGE;
  return Number.isInteger(dimension) && dimension >= min && dimension <= max;
}

/**
 * @param {import('../engine/camera').Size} size
 * @throws {RangeError} If a side is outside `IMAGE_DIMENSION_RANGE`.
 */
export function assertImageSize({width, height}) {
  const {min, max} = IMAGE_DIMENSION_RANGE;
  for (const [name, value] of Object.entries({width, height})) {
    if (!isValidDimension(value)) {
      throw new RangeError(
        `${name} must be an integer from ${min} to ${max}, got ${value}`,
      );
    }
  }
}

/**
 * @param {string} text A size such as `1080x1350`.
 * @returns {import('../engine/camera').Size}
 */
export function parseSize(text) {
  const [width, height] = text.split('x').map(Number);
  return {width, height};
}

/**
 * @param {import('../engine/camera').Size} size
 * @param {number} scale
 * @returns {import('../engine/camera').Size} Rounded to whole pixels, at least 1 on each side.
 */
export function scaleSize({width, height, viewport}, scale) {
  return {
    viewport,
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * @param {import('../engine/camera').Size} size
 * @returns {number} The bands that the image needs. Each band repeats every iteration.
 */
export function getBandCount({width, height}) {
  const maxRowCount = MAX_BAND_PIXEL_COUNT / width;
  return height <= maxRowCount
    ? 1
    : Math.ceil(height / (maxRowCount - 2 * BAND_MARGIN));
}
