/**
 * @param {number} count
 * @param {string} noun Singular, with a plural that ends in "s".
 * @returns {string} Such as "1 Move" or "3 Moves".
 */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/**
 * @param {Record<string, number>} countsByNoun
 * @returns {string} Such as "3 pieces and 1 palette"; empty if every count is 0.
 */
export function describeCounts(countsByNoun) {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

/**
 * @param {import('./types').Project} project
 * @returns {string} Such as "2 Moves · 8-fold · Lens".
 */
export function describeProject({moves, symmetry, lens}) {
  return [
    formatCount(moves.length, 'Move'),
    symmetry > 1 && `${symmetry}-fold`,
    lens?.enabled && 'Lens',
  ]
    .filter(Boolean)
    .join(' · ');
}
