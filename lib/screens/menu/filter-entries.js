const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const normalizeText = (text) =>
  text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();

/**
 * @param {import('../../storage/project-store').LibraryEntry[]} entries
 * @param {string} query
 * @returns {import('../../storage/project-store').LibraryEntry[]} Those whose name contains every
 *   word of `query`, ignoring case and accents.
 */
export function filterEntries(entries, query) {
  const words = normalizeText(query).split(/\s+/);
  return entries.filter(({project}) => {
    const name = normalizeText(project.name);
    return words.every((word) => name.includes(word));
  });
}
