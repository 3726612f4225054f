const mapItems = (items, convertItem) =>
  Array.isArray(items) ? items.map(convertItem) : items;

function migrateBend(bend) {
  return bend?.type === 'pre_blur'
    ? {...bend, type: 'gaussian_blur', phase: 'pre'}
    : bend;
}

/** A Move can hold both bends, which then differ only in their phase. */
const PHASES_BY_BEND_TYPE = new Map([
  ['pre_blur', 'pre'],
  ['gaussian_blur', 'sum'],
]);

function migrateChange(change) {
  const bendPhase = PHASES_BY_BEND_TYPE.get(change?.bendType);
  return bendPhase ? {...change, bendType: 'gaussian_blur', bendPhase} : change;
}

/**
 * Replaces the bend `pre_blur` of version 1 with `gaussian_blur` in the phase `pre`.
 * @param {object} data The JSON of a project, which can be malformed.
 * @returns {object}
 */
export function migratePreBlur(data) {
  const {moves, lens, clip} = data;
  return {
    ...data,
    moves: mapItems(moves, (move) => ({
      ...move,
      bends: mapItems(move?.bends, migrateBend),
    })),
    lens: lens && {...lens, bend: migrateBend(lens.bend)},
    clip: clip && {...clip, changes: mapItems(clip.changes, migrateChange)},
  };
}
