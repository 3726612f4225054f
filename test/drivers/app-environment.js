/** Prepares Jest for the whole app. It is apart from the setup file because it is slow to load. */
import {configure} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 20000});

// A list's batch timer would update its state outside of `act`.
FlatList.defaultProps = {updateCellsBatchingPeriod: 1e9};
