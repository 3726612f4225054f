import {act, fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

/**
 * Waits for a control and presses it.
 * @param {string | RegExp} name Its accessibility label.
 * @param {string} [role]
 */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

/** Presses the button `name` with a touch at `point`, so that `DoubleTapGuard` applies. */
export async function tapControlAt(name, {x, y} = {x: 100, y: 100}) {
  await fireEvent.press(screen.getByRole('button', {name}), {
    nativeEvent: {pageX: x, pageY: y},
  });
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types `text` into the keypad of the `NumberField` labelled `label`. */
export async function typeNumber(label, text) {
  await pressControl(new RegExp(`^Type ${label},`));
  await enterText('Value', text);
  await pressControl('Set');
}

/** Calls one of the callbacks of the gesture `testID`, as the native handler would. */
export async function emitGestureEvent(testID, callbackName, event) {
  await act(() => getByGestureTestId(testID).config[callbackName](event));
}

/**
 * Puts pointers on the `TouchArea` `testID`, moves them and lifts them.
 * @param {string} testID
 * @param {...import('../../lib/math/affine').Point[]} steps The pointers' positions at each step.
 */
export async function dragPointers(testID, ...steps) {
  const events = steps.map((points) => {
    const touches = points.map((point, id) => ({id, ...point}));
    return {allTouches: touches, changedTouches: touches};
  });
  await emitGestureEvent(testID, 'onTouchesDown', events[0]);
  for (const event of events.slice(1)) {
    await emitGestureEvent(testID, 'onTouchesMove', event);
  }
  await emitGestureEvent(testID, 'onTouchesUp', events.at(-1));
}

/** Drags across the `HorizontalDragArea` `testID`. A slider's is `slider-` and its label. */
export async function dragHorizontally(
  testID,
  startX,
  endX,
  middleX = (startX + endX) / 2,
) {
  await emitGestureEvent(testID, 'onBegin', {x: startX});
  await emitGestureEvent(testID, 'onActivate', {x: middleX});
  await emitGestureEvent(testID, 'onUpdate', {x: endX});
  await emitGestureEvent(testID, 'onDeactivate', {x: endX});
}
