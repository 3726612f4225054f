/** Prepares Jest for the whole app. It is apart from the setup file because it is slow to load. */
import {configure} from '@testing-library/react-native';
import {Dimensions, FlatList} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

import {WINDOW_SIZE} from '../fakes/LayoutView';

setUpTests();
configure({asyncUtilTimeout: 20000});

// The low pixel density keeps live renders small.
const metrics = {...WINDOW_SIZE, scale: 0.1, fontScale: 1};
Dimensions.set({window: metrics, screen: metrics});

// A list's batch timer would update its state outside of `act`.
FlatList.defaultProps = {updateCellsBatchingPeriod: 1e9};
