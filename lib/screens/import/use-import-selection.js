import {useCallback, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';

import {addProjects} from '../../store/library';
import {addPalettes} from '../../store/palettes';
import {createImportItems, describeSave} from './import-items';
import {useFinishImport} from './use-finish-import';

/** @typedef {import('./import-items').ImportItem} ImportItem */

/**
 * Holds which items of `result` are selected, and saves them. A pack starts with none selected; a
 * library archive or a single palette with all that are not stored yet.
 * @param {import('../../importer/import-result').ImportResult} result
 * @returns {{
 *   items: ImportItem[],
 *   selection: Set<ImportItem>,
 *   selectedItems: ImportItem[],
 *   isAllSelected: boolean,
 *   isSaving: boolean,
 *   toggleItem: (item: ImportItem) => void,
 *   toggleAll: () => void,
 *   saveSelection: () => Promise<void>,
 * }}
 */
export function useImportSelection(result) {
  const dispatch = useDispatch();
  const finishImport = useFinishImport();
  const store = useStore();
  const [items] = useState(() => createImportItems(result, store.getState()));
  const isPack = !result.isLibrary && items.length > 1;
  const [selection, setSelection] = useState(
    () => new Set(isPack ? [] : items.filter((item) => !item.isStored)),
  );
  const [isSaving, setIsSaving] = useState(false);
  const selectedItems = items.filter((item) => selection.has(item));
  const isAllSelected = selection.size === items.length;

  const toggleItem = useCallback((item) => {
    setSelection((previousSelection) => {
      const nextSelection = new Set(previousSelection);
      if (nextSelection.has(item)) {
        nextSelection.delete(item);
      } else {
        nextSelection.add(item);
      }
      return nextSelection;
    });
  }, []);

  const toggleAll = () => setSelection(new Set(isAllSelected ? [] : items));

  async function saveSelection() {
    const templates = selectedItems.flatMap(({entry}) => entry?.project ?? []);
    const palettes = selectedItems.flatMap(({palette}) => palette ?? []);
    setIsSaving(true);
    const projects = await dispatch(
      addProjects(templates, {isRestore: result.isLibrary}),
    );
    const addedPalettes =
      projects.length === templates.length &&
      (palettes.length === 0 ? [] : await dispatch(addPalettes(palettes)));
    if (addedPalettes) {
      const notice = describeSave({
        projectCount: projects.length,
        paletteCount: addedPalettes.length,
        duplicateCount: palettes.length - addedPalettes.length,
      });
      await finishImport({notice, projects});
    } else {
      // A retry must not store the saved projects again.
      setSelection(new Set(selectedItems.slice(projects.length)));
      setIsSaving(false);
    }
  }

  return {
    items,
    selection,
    selectedItems,
    isAllSelected,
    isSaving,
    toggleItem,
    toggleAll,
    saveSelection,
  };
}
