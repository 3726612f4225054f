import {createTouchTracker} from '../../lib/components/gestures/touch-tracker';

function createTracker() {
  const handleMotion = jest.fn();
  const listeners = {
    onDragStart: jest.fn(() => handleMotion),
    onTap: jest.fn(),
  };
  const tracker = createTouchTracker(() => listeners);
  function emitTouch(callbackName, id, x) {
    const touches = [{id, x, y: 0}];
    tracker[callbackName]({changedTouches: touches, allTouches: touches});
  }
  const getPositions = () => handleMotion.mock.calls.map(([{to}]) => to.x);
  return {listeners, emitTouch, getPositions};
}

beforeEach(() => jest.useFakeTimers());

describe('several moves within one animation frame', () => {
  function dragPointer() {
    const tracker = createTracker();
    tracker.emitTouch('onTouchesDown', 0, 0);
    [10, 20, 30, 40].forEach((x) => tracker.emitTouch('onTouchesMove', 0, x));
    return tracker;
  }

  it('report the first at once and the latest on the next frame', () => {
    const {getPositions} = dragPointer();

    jest.runAllTimers();

    expect(getPositions()).toEqual([10, 40]);
  });

  it('report the latest when the pointer lifts', () => {
    const {emitTouch, getPositions} = dragPointer();

    emitTouch('onTouchesUp', 0, 40);

    expect(getPositions()).toEqual([10, 40]);
  });
});

describe('the last pointer of a pinch', () => {
  function endPinch() {
    const tracker = createTracker();
    tracker.emitTouch('onTouchesDown', 0, 0);
    tracker.emitTouch('onTouchesDown', 1, 100);
    tracker.listeners.onDragStart.mockClear();
    tracker.emitTouch('onTouchesUp', 0, 0);
    return tracker;
  }

  it('neither drags nor taps', () => {
    const {listeners, emitTouch, getPositions} = endPinch();

    emitTouch('onTouchesMove', 1, 150);
    emitTouch('onTouchesUp', 1, 150);

    expect(getPositions()).toEqual([]);
    expect(listeners.onDragStart).not.toHaveBeenCalled();
    expect(listeners.onTap).not.toHaveBeenCalled();
  });

  it('pinches again with a new pointer', () => {
    const {emitTouch, getPositions} = endPinch();

    emitTouch('onTouchesDown', 2, 200);
    emitTouch('onTouchesMove', 2, 300);

    expect(getPositions()).toEqual([200]);
  });
});
