const CHANNEL_COUNT = 4;

/** Approximates a Gaussian with a standard deviation of 2.7 pixels. */
const KERNEL = [1, 2, 4, 7, 10, 12, 13, 12, 10, 7, 4, 2, 1];

/** Keeps a contrast of 4.5 for secondary text, even on white. */
const MAX_CHANNEL_VALUE = 58;

const isAlpha = (index) => index % CHANNEL_COUNT === CHANNEL_COUNT - 1;

/** Convolves `values` with `KERNEL` along an axis of `length` pixels that are `stride` apart. */
function blurAxis(values, stride, length) {
  const radius = (KERNEL.length - 1) / 2;
  return values.map((_, index) => {
    const position = Math.floor(index / stride) % length;
    const end = Math.min(radius, length - 1 - position);
    let sum = 0;
    let weightSum = 0;
    for (let offset = -Math.min(radius, position); offset <= end; offset++) {
      sum += KERNEL[radius + offset] * values[index + offset * stride];
      weightSum += KERNEL[radius + offset];
    }
    return sum / weightSum;
  });
}

/**
 * @param {import('../../service-types').Frame} frame A few dozen pixels on each side.
 * @returns {import('../../service-types').Frame} `frame`, blurred, opaque, and scaled so that its
 *   largest channel value is `MAX_CHANNEL_VALUE`.
 */
export function createBackdropFrame({width, height, pixels}) {
  const colors = Float32Array.from(pixels, (value, index) =>
    isAlpha(index) ? 0 : value,
  );
  const blurredRows = blurAxis(colors, CHANNEL_COUNT, width);
  const blurred = blurAxis(blurredRows, CHANNEL_COUNT * width, height);
  const gain = MAX_CHANNEL_VALUE / Math.max(1, ...blurred);
  return {
    width,
    height,
    pixels: Uint8ClampedArray.from(blurred, (value, index) =>
      isAlpha(index) ? 255 : gain * value,
    ),
  };
}
