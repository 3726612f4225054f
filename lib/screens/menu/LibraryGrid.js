import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {StatusMessage, TileGrid} from '../../components';
import {selectDamagedFiles, selectLibraryEntries} from '../../store/library';
import DamagedFileDialog from './DamagedFileDialog';
import DamagedFileTile from './DamagedFileTile';
import {filterEntries} from './filter-entries';
import GridFooter, {GRID_FOOTER_HEIGHT} from './GridFooter';
import ProjectTile from './ProjectTile';
import SearchField from './SearchField';
import {useCurrentTime} from './use-current-time';
import {useProjectActions} from './use-project-actions';
import {useThumbnailQueue} from './use-thumbnail-queue';

/** The number of projects from which the search field is shown. */
const MIN_SEARCHABLE_COUNT = 12;

const styles = StyleSheet.create({
  // At the top, so that the keyboard does not cover it.
  noMatches: {flexGrow: 0},
});

/** The damaged files, then the projects by their latest edit. */
export default function LibraryGrid() {
  const entries = useSelector(selectLibraryEntries);
  const damagedFiles = useSelector(selectDamagedFiles);
  const now = useCurrentTime();
  const requestThumbnail = useThumbnailQueue();
  const {openProject, showActions, dialogs} = useProjectActions();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [selectedDamagedFile, setSelectedDamagedFile] = useState(null);
  const items = useMemo(
    () =>
      query ? filterEntries(entries, query) : [...damagedFiles, ...entries],
    [damagedFiles, entries, query],
  );

  // A new or edited project moves to the top; keep it in view.
  const latestProjectId = entries[0]?.project.id;
  useEffect(() => {
    setQuery('');
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [latestProjectId]);

  const renderTile = (item) =>
    item.project ? (
      <ProjectTile
        entry={item}
        now={now}
        requestThumbnail={requestThumbnail}
        onOpen={openProject}
        onShowActions={showActions}
      />
    ) : (
      <DamagedFileTile
        file={item}
        onPress={() => setSelectedDamagedFile(item)}
      />
    );

  return (
    <>
      {(entries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField query={query} onChange={setQuery} />
      )}
      <TileGrid
        ref={listRef}
        data={items}
        keyExtractor={(item) => (item.project ?? item).id}
        renderTile={renderTile}
        bottomPadding={GRID_FOOTER_HEIGHT}
        ListEmptyComponent={
          <StatusMessage
            title="No pieces found"
            message="Try a part of the name."
            style={styles.noMatches}
          />
        }
      />
      <GridFooter />
      {dialogs}
      {selectedDamagedFile && (
        <DamagedFileDialog
          file={selectedDamagedFile}
          onDismiss={() => setSelectedDamagedFile(null)}
        />
      )}
    </>
  );
}
