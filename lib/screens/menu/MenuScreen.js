import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Screen, Spinner} from '../../components';
import {
  selectCorruptFiles,
  selectLibraryEntries,
  selectLibraryStatus,
} from '../../store/library';
import EmptyLibrary from './EmptyLibrary';
import LibraryFailure from './LibraryFailure';
import LibraryGrid from './LibraryGrid';
import MenuHeader from './MenuHeader';

const styles = StyleSheet.create({
  spinner: {flex: 1},
});

const selectHasFiles = (state) =>
  selectLibraryEntries(state).length + selectCorruptFiles(state).length > 0;

/** The home screen: the stored projects, or a prompt to create the first. */
export default function MenuScreen() {
  const status = useSelector(selectLibraryStatus);
  const hasFiles = useSelector(selectHasFiles);

  if (status === 'failed') {
    return <LibraryFailure />;
  }
  if (status === 'ready' && !hasFiles) {
    return <EmptyLibrary />;
  }
  return (
    <Screen isWide header={<MenuHeader />}>
      {hasFiles ? (
        <LibraryGrid />
      ) : (
        <Spinner label="Loading your pieces" style={styles.spinner} />
      )}
    </Screen>
  );
}
