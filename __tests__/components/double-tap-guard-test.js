import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Pressable} from 'react-native';

import DoubleTapGuard, {
  useGuardedPress,
} from '../../lib/components/gestures/DoubleTapGuard';
import {tapControlAt} from '../../test/drivers/touch';

const onPress = jest.fn();

function GuardedButton() {
  const handlePress = useGuardedPress(onPress);
  return <Pressable role="button" aria-label="Delete" onPress={handlePress} />;
}

describe('after a tap at (100, 200)', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    await render(
      <DoubleTapGuard>
        <GuardedButton />
      </DoubleTapGuard>,
    );
    await tapControlAt('Delete', {x: 100, y: 200});
    onPress.mockClear();
  });

  it('covers that position', () => {
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({
      left: 56,
      top: 156,
      width: 88,
      height: 88,
    });
  });

  it.each([
    {delayMs: 300, x: 120, expectedCount: 0},
    {delayMs: 400, x: 100, expectedCount: 1},
    {delayMs: 0, x: 150, expectedCount: 1},
  ])(
    'a tap at x = $x after $delayMs ms presses $expectedCount times',
    async ({delayMs, x, expectedCount}) => {
      await act(() => jest.advanceTimersByTime(delayMs));

      await tapControlAt('Delete', {x, y: 200});

      expect(onPress).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('accepts a press without a position, as from a screen reader', async () => {
    await fireEvent(screen.getByRole('button'), 'press', {nativeEvent: {}});

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
