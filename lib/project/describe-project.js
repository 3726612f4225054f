/**
 * @param {number} count
 * @param {string} noun Singular, with a plural that ends in "s".
 * @returns {string} Text such as "1 Move" or "3 Moves".
 */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/**
 * @param {string[]} phrases
 * @returns {string} The phrases in the form "a, b and c".
 */
export function joinPhrases(phrases) {
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`
    : phrases.join('');
}

/**
 * @param {Record<string, number>} countsByNoun
 * @returns {string} Text such as "3 pieces and 1 palette"; empty if every count is 0.
 */
export function describeCounts(countsByNoun) {
  return joinPhrases(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

/**
 * @param {import('./types').Project} project
 * @returns {string} Text such as "2 Moves · 8-fold · Lens".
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
