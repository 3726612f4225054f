/** The number of images that a `PixelView` blends at most. */
export const MAX_LAYER_COUNT = 4;

/**
 * A view shows the sum of its layers' images, each multiplied by its `weight`.
 * @typedef {object} Layer
 * @property {object | null} image The platform's image, or `null` for a transparent layer.
 * @property {number} startTime
 * @property {number} blendMs The time after which the layer hides all earlier ones.
 * @property {number} weight The weights of a view's layers add up to 1.
 */

/** Returns the newest of `layers`, as many as are visible at `time`, with their weights. */
function weighLayers(layers, time) {
  const remainingLayers = layers.slice(-MAX_LAYER_COUNT);
  const visibleLayers = [];
  let remainingWeight = 1;
  while (remainingWeight > 0) {
    const layer = remainingLayers.pop();
    const elapsedMs = time - layer.startTime;
    const isOpaque = remainingLayers.length === 0 || elapsedMs >= layer.blendMs;
    const weight = remainingWeight * (isOpaque ? 1 : elapsedMs / layer.blendMs);
    visibleLayers.unshift({...layer, weight});
    remainingWeight -= weight;
  }
  return visibleLayers;
}

/**
 * Fades `image` in over the layers of `stack`, which it updates on each animation frame. Images
 * that arrive less than `blendMs` apart are averaged, which reduces their noise.
 * @param {{value: Layer[]}} stack Oldest first, and empty at the start.
 * @param {{image: object | null, blendMs: number}} layer
 * @param {(hiddenLayers: Layer[]) => void} onUpdate Receives the layers that an update removed.
 */
export function fadeInLayer(stack, {image, blendMs}, onUpdate) {
  const startTime = performance.now();

  function updateStack(layers) {
    const visibleLayers = weighLayers(layers, performance.now());
    stack.value = visibleLayers;
    onUpdate(layers.slice(0, -visibleLayers.length));
    if (visibleLayers.length > 1) {
      requestAnimationFrame(() => {
        // A newer layer runs its own updates.
        if (stack.value.at(-1).startTime === startTime) {
          updateStack(stack.value);
        }
      });
    }
  }

  updateStack([...stack.value, {image, blendMs, startTime}]);
}
