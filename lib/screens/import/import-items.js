import {describeCounts} from '../../project/describe-project';

/**
 * One choice in the chooser: either an `entry` or a `palette`.
 * @typedef {object} ImportItem
 * @property {string} id
 * @property {import('../../importer/import-file').ImportEntry} [entry]
 * @property {import('../../project/types').Palette} [palette]
 * @property {boolean} [isStored] Whether the library has this version of the project.
 */

/** A restore changes a project's id but keeps these fields. */
const getVersionKey = ({name, createdAt, updatedAt}) =>
  `${createdAt} ${updatedAt} ${name}`;

/**
 * @param {import('../../importer/import-file').ImportResult} result
 * @param {import('../../project/types').Project[]} storedProjects
 * @returns {ImportItem[]} The entries, then the palettes.
 */
export function createImportItems({entries, palettes}, storedProjects) {
  const storedKeys = new Set(storedProjects.map(getVersionKey));
  return [
    ...entries.map((entry, index) => ({
      id: `entry-${index}`,
      entry,
      isStored: storedKeys.has(getVersionKey(entry.project)),
    })),
    ...palettes.map((palette, index) => ({id: `palette-${index}`, palette})),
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
