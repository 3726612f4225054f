import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {StatusMessage, TileGrid} from '../../components';
import {startEditing} from '../../store/autosave';
import {
  reloadProject,
  selectCorruptFiles,
  selectLibraryEntries,
} from '../../store/library';
import CorruptFileDialog from './CorruptFileDialog';
import CorruptFileTile from './CorruptFileTile';
import {filterEntries} from './filter-entries';
import LibraryFooter from './LibraryFooter';
import ProjectActions from './ProjectActions';
import ProjectTile from './ProjectTile';
import SearchField from './SearchField';
import {useCurrentTime} from './use-current-time';
import {useSearchQuery} from './use-search-query';

/** The number of projects from which the search field is shown. */
const MIN_SEARCHABLE_COUNT = 12;

const styles = StyleSheet.create({
  // At the top, so that the keyboard does not cover it.
  noMatches: {flexGrow: 0},
});

/** The corrupt files, then the projects by their latest edit. */
export default function LibraryGrid() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entries = useSelector(selectLibraryEntries);
  const corruptFiles = useSelector(selectCorruptFiles);
  const now = useCurrentTime();
  const listRef = useRef(null);
  const [query, setQuery] = useSearchQuery();
  const [selectedCorruptFile, setSelectedCorruptFile] = useState(null);
  const [actionSheet, setActionSheet] = useState(null);
  const items = useMemo(
    () =>
      query ? filterEntries(entries, query) : [...corruptFiles, ...entries],
    [corruptFiles, entries, query],
  );

  // A new or edited project moves to the top; keep it in view.
  const latestProjectId = entries[0]?.project.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [latestProjectId]);

  const openProject = useCallback(
    (project) => {
      Keyboard.dismiss();
      dispatch(startEditing(project));
      navigation.navigate('Editor');
    },
    [dispatch, navigation],
  );

  const showActions = useCallback((project) => {
    Keyboard.dismiss();
    setActionSheet({project, isVisible: true});
  }, []);

  const renderTile = (item) =>
    item.project ? (
      <ProjectTile
        entry={item}
        now={now}
        onOpen={openProject}
        onShowActions={showActions}
      />
    ) : (
      <CorruptFileTile
        file={item}
        onPress={() =>
          item.reason === 'readFailure'
            ? dispatch(reloadProject(item.id))
            : setSelectedCorruptFile(item)
        }
      />
    );

  return (
    <>
      {(entries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField query={query} onChange={setQuery} />
      )}
      <TileGrid
        ref={listRef}
        testID="library-grid"
        data={items}
        keyExtractor={(item) => (item.project ?? item).id}
        renderTile={renderTile}
        ListEmptyComponent={
          <StatusMessage
            title="No pieces found"
            message="Try a part of the name."
            style={styles.noMatches}
          />
        }
      />
      <LibraryFooter projectCount={entries.length} />
      {actionSheet && (
        <ProjectActions
          {...actionSheet}
          onOpen={openProject}
          onDismiss={() => setActionSheet({...actionSheet, isVisible: false})}
        />
      )}
      {selectedCorruptFile && (
        <CorruptFileDialog
          file={selectedCorruptFile}
          onDismiss={() => setSelectedCorruptFile(null)}
        />
      )}
    </>
  );
}
