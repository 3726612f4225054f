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

setUpTests();
configure({asyncUtilTimeout: 20000});

// The low pixel density keeps live renders small.
const metrics = {...WINDOW_SIZE, scale: 0.1, fontScale: 1};
Dimensions.set({window: metrics, screen: metrics});
