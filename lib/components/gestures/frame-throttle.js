/**
 * Limits a stream of updates to one for each animation frame. On Android, gesture-handler delivers
 * every event of the touch screen, whose rate can be several times the display's.
 * @returns {{scheduleUpdate: (update: () => void) => void, flushUpdate: () => void}} An `update`
 *   runs at once if none has run in this frame. Otherwise it waits for the next frame or for
 *   `flushUpdate`, unless a later one replaces it.
 */
export function createFrameThrottle() {
  let frameId = null;
  let pendingUpdate = null;

  function flushUpdate() {
    const update = pendingUpdate;
    if (frameId !== null) {
      cancelAnimationFrame(frameId);
    }
    frameId = null;
    pendingUpdate = null;
    update?.();
  }

  function handleFrame() {
    const update = pendingUpdate;
    frameId = update && requestAnimationFrame(handleFrame);
    pendingUpdate = null;
    update?.();
  }

  function scheduleUpdate(update) {
    pendingUpdate = update;
    if (frameId === null) {
      handleFrame();
    }
  }

  return {scheduleUpdate, flushUpdate};
}
