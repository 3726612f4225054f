import {getPaletteKey, getProjectKey} from '../../project/content-keys';
import {describeCounts} from '../../project/describe-project';
import {selectStoredProjects} from '../../store/library';
import {selectSavedPalettes} from '../../store/palettes';

/**
 * One choice in the chooser: either an `entry` or a `palette`.
 * @typedef {object} ImportItem
 * @property {string} id
 * @property {import('../../importer/import-result').ImportEntry} [entry]
 * @property {import('../../project/types').Palette} [palette]
 * @property {boolean} isStored Whether this version of the project or palette is already saved.
 */

/**
 * @param {import('../../importer/import-result').ImportResult} result
 * @param {object} state Of the store.
 * @returns {ImportItem[]} The entries, then the palettes.
 */
export function createImportItems({entries, palettes}, state) {
  const projectKeys = new Set(selectStoredProjects(state).map(getProjectKey));
  const paletteKeys = new Set(selectSavedPalettes(state).map(getPaletteKey));
  return [
    ...entries.map((entry, index) => ({
      id: `entry-${index}`,
      entry,
      isStored: projectKeys.has(getProjectKey(entry.project)),
    })),
    ...palettes.map((palette, index) => ({
      id: `palette-${index}`,
      palette,
      isStored: paletteKeys.has(getPaletteKey(palette)),
    })),
  ];
}

/**
 * @param {ImportItem[]} items
 * @returns {string} How many are projects and how many are palettes.
 */
export function describeItems(items) {
  const entryCount = items.filter((item) => item.entry).length;
  return describeCounts({
    piece: entryCount,
    palette: items.length - entryCount,
  });
}

/**
 * @param {object} counts
 * @param {number} counts.projectCount Projects that were added.
 * @param {number} counts.paletteCount Palettes that were added.
 * @param {number} counts.duplicateCount Palettes that were skipped as already saved.
 * @returns {string} The notice after a save.
 */
export function describeSave({projectCount, paletteCount, duplicateCount}) {
  const addedItems = describeCounts({
    piece: projectCount,
    palette: paletteCount,
  });
  if (paletteCount + duplicateCount === 0) {
    return `Saved ${addedItems}`;
  }
  const duplicates = describeCounts({palette: duplicateCount});
  return [
    addedItems && `Saved ${addedItems}.`,
    duplicates && `You already had ${duplicates}.`,
    'To use your palettes, open a piece and tap Color.',
  ]
    .filter(Boolean)
    .join(' ');
}
