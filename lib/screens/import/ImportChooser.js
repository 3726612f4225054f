import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Header,
  Screen,
  Text,
  TileGrid,
  WarningList,
} from '../../components';
import {listFileWarnings} from '../../importer';
import {spacing} from '../../theme';
import EntryOverlay from './EntryOverlay';
import {describeItems} from './import-items';
import ImportTile from './ImportTile';
import SaveWarningsDialog from './SaveWarningsDialog';
import {useImportSelection} from './use-import-selection';

const styles = StyleSheet.create({
  chooser: {flex: 1},
  listHeader: {gap: spacing.md, marginBottom: spacing.lg},
});

/** Lets the user choose which projects and palettes of a file to save. */
export default function ImportChooser({result, fileName}) {
  const {
    items,
    selection,
    selectedItems,
    isAllSelected,
    isSaving,
    toggleItem,
    toggleAll,
    saveSelection,
  } = useImportSelection(result);
  const [previewedItem, setPreviewedItem] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasSelection = selection.size > 0;
  const changedEntries = selectedItems
    .map(({entry}) => entry)
    .filter((entry) => entry?.warnings.length > 0);

  const toggleAllButton = items.length > 1 && (
    <Button
      isCompact
      label={isAllSelected ? 'Select none' : 'Select all'}
      onPress={toggleAll}
    />
  );
  const saveButton = (
    <Button
      variant="primary"
      label={
        hasSelection
          ? `Save ${describeItems(selectedItems)}`
          : 'Choose what to save'
      }
      disabledReason={!hasSelection && 'Tap the ones you want to keep.'}
      isBusy={isSaving}
      onPress={
        changedEntries.length > 0 ? () => setIsConfirming(true) : saveSelection
      }
    />
  );

  return (
    <>
      <View aria-hidden={previewedItem !== null} style={styles.chooser}>
        <Screen
          isWide
          header={<Header title="Import" actions={toggleAllButton} />}
          footer={saveButton}>
          <TileGrid
            data={items}
            windowSize={3}
            renderTile={(item) => (
              <ImportTile
                item={item}
                isSelected={selection.has(item)}
                isCompact={result.entries.length === 0}
                onToggle={toggleItem}
                onPreview={setPreviewedItem}
              />
            )}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                <View>
                  <Text variant="bodyBold">{describeItems(items)}</Text>
                  <Text
                    variant="caption"
                    color="secondary"
                    numberOfLines={1}
                    ellipsizeMode="middle">
                    {`In ${fileName || 'this file'}`}
                  </Text>
                </View>
                <WarningList warnings={listFileWarnings(result)} />
              </View>
            }
          />
        </Screen>
      </View>
      {previewedItem && (
        <EntryOverlay
          entry={previewedItem.entry}
          isSelected={selection.has(previewedItem)}
          onToggle={() => toggleItem(previewedItem)}
          onClose={() => setPreviewedItem(null)}
        />
      )}
      {isConfirming && (
        <SaveWarningsDialog
          entries={changedEntries}
          onConfirm={saveSelection}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
