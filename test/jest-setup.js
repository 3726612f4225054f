import {configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

import {WINDOW_SIZE} from './LayoutView';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Components/View/View', () =>
  jest.requireActual('./LayoutView'),
);

// Under Reduce Motion every transition ends at once, so no test depends on animation frames.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

setUpTests();
configure({asyncUtilTimeout: 20000});

// The low pixel density keeps live renders small.
const metrics = {...WINDOW_SIZE, scale: 0.1, fontScale: 1};
Dimensions.set({window: metrics, screen: metrics});

// Workers, autosave and lists update the app on their own, so React must not expect `act` around them.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
