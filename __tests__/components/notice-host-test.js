import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import NoticeHost from '../../lib/components/NoticeHost';
import {noticeReducer} from '../../lib/store/notice-slice';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const SHORT_NOTICE = 'Saved to Photos';
const LONG_NOTICE =
  'The piece couldn’t be saved. Not enough space. Free some up, then try again.';

function renderNotice(notice) {
  const store = configureStore({
    reducer: {notice: noticeReducer},
    preloadedState: {notice},
  });
  return render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={INSETS}>
        <NoticeHost />
      </SafeAreaInsetsContext>
    </Provider>,
  );
}

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it.each([
  [SHORT_NOTICE, 2900],
  [LONG_NOTICE, 5000],
])('still shows "%s" after %d ms', async (notice, durationMs) => {
  await renderNotice(notice);

  await advanceTime(durationMs);

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it.each([
  [SHORT_NOTICE, 3000],
  [LONG_NOTICE, 7000],
])('dismisses "%s" within %d ms', async (notice, durationMs) => {
  await renderNotice(notice);

  await advanceTime(durationMs);

  expect(screen.queryByText(notice)).not.toBeOnTheScreen();
});
