import {NavigationContainer} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import ActionSheet from '../../lib/components/dialogs/ActionSheet';
import Dialog from '../../lib/components/dialogs/Dialog';
import NameDialog from '../../lib/components/dialogs/NameDialog';
import NoticeHost from '../../lib/components/NoticeHost';
import {noticeReducer} from '../../lib/store/notice-slice';
import {enterText, pressControl} from '../../test/drivers/touch';

const INSETS = {top: 20, right: 0, bottom: 0, left: 0};
const SHORT_NOTICE = 'Saved to Photos';
const LONG_NOTICE =
  'The piece couldn’t be saved. Not enough space. Free some up, then try again.';

function renderOverlay(element, {notice = null} = {}) {
  const store = configureStore({
    reducer: {notice: noticeReducer},
    preloadedState: {notice},
  });
  return render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={INSETS}>
        <GestureHandlerRootView>
          <NavigationContainer>
            <Portal.Host>{element}</Portal.Host>
          </NavigationContainer>
        </GestureHandlerRootView>
      </SafeAreaInsetsContext>
    </Provider>,
  );
}

describe('NoticeHost', () => {
  const advanceTime = (durationMs) =>
    act(() => jest.advanceTimersByTime(durationMs));

  beforeEach(() => jest.useFakeTimers());

  it.each([
    [SHORT_NOTICE, 2900],
    [LONG_NOTICE, 5000],
  ])('still shows "%s" after %d ms', async (notice, durationMs) => {
    await renderOverlay(<NoticeHost />, {notice});

    await advanceTime(durationMs);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it.each([
    [SHORT_NOTICE, 3000],
    [LONG_NOTICE, 7000],
  ])('dismisses "%s" within %d ms', async (notice, durationMs) => {
    await renderOverlay(<NoticeHost />, {notice});

    await advanceTime(durationMs);

    expect(screen.queryByText(notice)).not.toBeOnTheScreen();
  });
});

// Under Jest, Paper renders the two nested surfaces of iOS.
it.each([
  ['ActionSheet', ActionSheet],
  ['Dialog', Dialog],
])('%s limits its inner surface to the safe area', async (_, Modal) => {
  Dimensions.set({window: {width: 375, height: 667, scale: 2, fontScale: 1}});

  await renderOverlay(<Modal title="Target" actions={[]} />);

  const {style} = screen.getByTestId('modal-surface').props;
  expect(style.maxHeight).toBeLessThan(667 - INSETS.top);
});

describe('NameDialog', () => {
  async function submitName(name) {
    await renderOverlay(<NameDialog title="Rename" initialName="Fern" />);
    await enterText('Name', name);
    await pressControl('Save');
  }

  it.each([
    ['Enter a name.', ' '],
    ['Enter a name.', '\u200b'],
    ['Use 60 characters or fewer.', 'x'.repeat(61)],
  ])('refuses a name with "%s"', async (expectedMessage, name) => {
    await submitName(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('ignores Save while the previous submission is pending', async () => {
    const onSubmit = jest.fn(() => new Promise(() => {}));
    await renderOverlay(
      <NameDialog title="Rename" initialName="Fern" onSubmit={onSubmit} />,
    );

    await pressControl('Save');
    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('announces its error to a screen reader', async () => {
    await submitName('');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter a name.',
    );
  });

  it('removes its error once the name is edited', async () => {
    await submitName('');

    await enterText('Name', 'B');

    expect(screen.queryByText('Enter a name.')).not.toBeOnTheScreen();
  });
});
