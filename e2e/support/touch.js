/** Touch events between the start and the end of a drag. */
export const MOVE_STEP_COUNT = 16;

const TOUCH_END_DELAY_SEC = 0.1;

/** Finds the visible control with `role` and the accessible name `name`. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, {name, exact: true}).filter({visible: true});
}

/** Taps the control that `getControl` finds. */
export async function tapControl(page, name, role) {
  await getControl(page, name, role).tap();
}

/** Types `text` into the keypad of the `NumberField` labelled `label`. */
export async function typeNumber(page, label, text) {
  await tapControl(page, new RegExp(`^Type ${label},`));
  await getControl(page, 'Value', 'textbox').fill(text);
  await tapControl(page, 'Set');
}

/** Resolves with the center of `locator`, in viewport coordinates. */
export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Waits until `DoubleTapGuard` uncovers the position of the last tap. */
export function waitForTouchInput(page) {
  return page
    .getByTestId('double-tap-guard')
    .first()
    .waitFor({state: 'detached'});
}

/** Taps a disabled control, which shows its reason in a notice. */
export async function tapDisabledControl(page, name, role) {
  const control = getControl(page, name, role);
  await control.waitFor();
  await waitForTouchInput(page);
  await control.tap({force: true});
}

/** Resolves with a function that sends one raw touch event. */
export async function openTouchSession(page) {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});
}

/**
 * Moves pointers in straight lines, then lifts them.
 * @param {import('@playwright/test').Page} page
 * @param {...{from: {x: number, y: number}, to: {x: number, y: number}}} pointers
 */
export async function dragPointers(page, ...pointers) {
  await waitForTouchInput(page);
  const dispatchTouches = await openTouchSession(page);
  const getTouchPoints = (fraction) =>
    pointers.map(({from, to}, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouches('touchStart', getTouchPoints(0));
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await dispatchTouches('touchMove', getTouchPoints(step / MOVE_STEP_COUNT));
  }
  // Pointers that lift at speed start a fling, and Chromium drops the tap that follows one.
  await dispatchTouches(
    'touchEnd',
    [],
    Date.now() / 1000 + TOUCH_END_DELAY_SEC,
  );
}

/** Drags the frame handle `testId` by `offset`, and resolves with where the pointer was lifted. */
export async function dragHandle(page, testId, offset) {
  const from = await getCenter(page.getByTestId(testId));
  const to = {x: from.x + offset.x, y: from.y + offset.y};
  await dragPointers(page, {from, to});
  return to;
}
