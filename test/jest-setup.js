import {cleanup} from '@testing-library/react-native';
import {AppState, Dimensions} from 'react-native';

import {WINDOW_SIZE} from './fakes/LayoutView';

// The preset's mock function would record each of React's several calls for every component.
performance.now = Date.now;

beforeEach(() => {
  AppState.currentState = 'active';
  // The low pixel density keeps live renders small.
  const metrics = {...WINDOW_SIZE, scale: 0.1, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
});

// The library's own hook, which jest.config.js turns off, first yields to the event loop, where a
// timer or a pending effect would update the tree outside of `act`.
afterEach(cleanup);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Components/View/View', () =>
  jest.requireActual('./fakes/LayoutView'),
);

// Under Reduce Motion every transition ends at once, so no test depends on animation frames.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
