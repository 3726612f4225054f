/** Only the timer of a notice has a delay in this range. */
const NOTICE_DELAY_RANGE_MS = {min: 3000, max: 8000};

/** Keeps every later notice open, and resolves with a function that dismisses the current one. */
export async function pauseNoticeTimers(page) {
  const dismissHandle = await page.evaluateHandle(({min, max}) => {
    const {setTimeout} = window;
    let deferredCallback;
    window.setTimeout = (callback, delayMs, ...args) => {
      if (delayMs >= min && delayMs <= max) {
        deferredCallback = callback;
        return undefined;
      }
      return setTimeout(callback, delayMs, ...args);
    };
    return () => deferredCallback();
  }, NOTICE_DELAY_RANGE_MS);
  return () => dismissHandle.evaluate((dismissNotice) => dismissNotice());
}
