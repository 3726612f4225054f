import {createValidName, getNameStem} from './names';

/**
 * @param {import('./types').Project} project
 * @returns {string} A key that is equal for a project in a backup and for its restored copy, which
 *   has another id and can have a numbered name. It omits `clip`, which repeats the id; an edit of
 *   the clip still changes `updatedAt`.
 */
export function getProjectKey({id, name, thumbnailPath, clip, ...fields}) {
  // A field that a migration adds has another index once the project has been stored.
  const values = Object.keys(fields)
    .sort()
    .map((key) => fields[key]);
  return JSON.stringify([getNameStem(name), values]);
}

/**
 * @param {import('./types').Palette} palette
 * @returns {string} A key that is equal for an imported palette and for its saved copy, which can
 *   have a numbered name.
 */
export function getPaletteKey({name, stops}) {
  return JSON.stringify([
    getNameStem(createValidName(name)),
    stops.map(({pos, color}) => [pos, color]),
  ]);
}
