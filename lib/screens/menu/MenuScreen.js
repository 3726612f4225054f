import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Screen, Spinner} from '../../components';
import {
  selectCorruptFiles,
  selectLastAddedProjectId,
  selectLibraryEntries,
  selectLibraryEntry,
  selectLibraryStatus,
} from '../../store/library';
import LibraryBackdrop from './LibraryBackdrop';
import LibraryFailure from './LibraryFailure';
import LibraryGrid from './LibraryGrid';
import MenuHeader from './MenuHeader';
import {useThumbnailJob} from './use-thumbnail-job';
import Welcome from './Welcome';

const styles = StyleSheet.create({
  spinner: {flex: 1},
});

const selectHasFiles = (state) =>
  selectLibraryEntries(state).length + selectCorruptFiles(state).length > 0;

function selectAddedEntryWithoutThumbnail(state) {
  const entry = selectLibraryEntry(state, selectLastAddedProjectId(state));
  return entry?.thumbnail ? undefined : entry;
}

/** The home screen: the stored projects, or a prompt to create the first. */
export default function MenuScreen() {
  const status = useSelector(selectLibraryStatus);
  const hasFiles = useSelector(selectHasFiles);
  const addedEntry = useSelector(selectAddedEntryWithoutThumbnail);

  // This runs while the Editor covers the Menu, so that a new project has an image on return.
  useThumbnailJob(addedEntry, addedEntry !== undefined);

  if (status === 'failed') {
    return <LibraryFailure />;
  }
  if (status === 'ready' && !hasFiles) {
    return <Welcome />;
  }
  return (
    <>
      <LibraryBackdrop />
      <Screen isWide header={<MenuHeader />}>
        {hasFiles ? (
          <LibraryGrid />
        ) : (
          <Spinner label="Loading your pieces" style={styles.spinner} />
        )}
      </Screen>
    </>
  );
}
