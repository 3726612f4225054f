/** The image visibly sharpens for at least this long. */
const MIN_REFINEMENT_MS = 5000;

/** Sampling ends at this time, so that the last frame shows within 30 s. */
export const MAX_SAMPLING_MS = 28000;

/** A smaller factor on the samples reduces the noise too little to show. */
const MIN_VISIBLE_GROWTH = 1.3;

/** In levels of 255, the smallest root mean square difference between two frames that shows. */
const MIN_VISIBLE_DIFFERENCE = 5;

/** Keeps a comparison on the main thread to a few milliseconds. */
const MAX_COMPARED_PIXEL_COUNT = 16000;

/**
 * @param {import('../../service-types').Frame} first
 * @param {import('../../service-types').Frame} second A frame of the size of `first`.
 * @returns {number} The root mean square difference of the color channels. Equal pixels are left
 *   out, so that the area of the background does not affect it.
 */
export function measureDifference({pixels: first}, {pixels: second}) {
  const stride = 4 * Math.ceil(first.length / 4 / MAX_COMPARED_PIXEL_COUNT);
  let sum = 0;
  let pixelCount = 0;
  for (let offset = 0; offset < first.length; offset += stride) {
    const squaredDistance =
      (first[offset] - second[offset]) ** 2 +
      (first[offset + 1] - second[offset + 1]) ** 2 +
      (first[offset + 2] - second[offset + 2]) ** 2 +
      (first[offset + 3] - second[offset + 3]) ** 2;
    sum += squaredDistance;
    pixelCount += Math.sign(squaredDistance);
  }
  return Math.sqrt(sum / Math.max(1, 3 * pixelCount));
}

/**
 * @param {object} progress
 * @param {number} progress.elapsedMs The time of the refinement so far, without its pauses.
 * @param {import('../../service-types').Frame} progress.frame
 * @param {import('../../service-types').Frame | null} progress.previousFrame The frame before
 *   `frame`, which has fewer samples.
 * @returns {boolean} Whether the samples that can still follow would not show.
 */
export function hasConverged({elapsedMs, frame, previousFrame}) {
  return (
    elapsedMs * MIN_VISIBLE_GROWTH > MAX_SAMPLING_MS ||
    (elapsedMs >= MIN_REFINEMENT_MS &&
      frame.width === previousFrame?.width &&
      measureDifference(frame, previousFrame) < MIN_VISIBLE_DIFFERENCE)
  );
}
