import {BEND_GROUPS, getBendDefinition} from '../../../../engine/bends';

/**
 * The heading of a section, or one of its bends.
 * @typedef {object} BendListItem
 * @property {string} key
 * @property {string} section The label of the section.
 * @property {import('../../../../engine/bends').BendDefinition} [definition] Missing in a heading.
 * @property {number} [bendIndex] Set for the target's own bends.
 */

/** The label of the section that holds the target's own bends. */
export const USED_SECTION = 'In use';

const MAX_RECENT_ITEM_COUNT = 4;

/** Includes the names that desktop editors use for the bend. */
function getSearchableText({type, label, summary, flame}) {
  const aliasNames = flame?.aliases?.map(({name}) => name) ?? [];
  return [type, label, summary, ...aliasNames].join(' ').toLowerCase();
}

/**
 * @param {object} options
 * @param {string[]} options.usedTypes The target's own bends, which come first.
 * @param {string[]} options.recentTypes The most recent first. Unknown types are ignored.
 * @param {string} options.query
 * @param {string} [options.pinnedKey] This item stays in its section while the target uses its bend.
 * @returns {BendListItem[]} A bend's key is its type both in its group and in use, so that its panel
 *   stays open when it is added.
 */
export function createBendListItems({
  usedTypes,
  recentTypes,
  query,
  pinnedKey,
}) {
  const searchText = query.trim().toLowerCase();
  const isMatch = ({definition}) =>
    getSearchableText(definition).includes(searchText);
  const createUnusedItems = (definitions, keyPrefix = '') =>
    definitions.flatMap((definition) => {
      const item = {key: keyPrefix + definition.type, definition};
      const bendIndex = usedTypes.indexOf(definition.type);
      if (bendIndex === -1) {
        return item;
      }
      return item.key === pinnedKey ? {...item, bendIndex} : [];
    });

  const recentDefinitions = searchText
    ? []
    : recentTypes.map(getBendDefinition).filter(Boolean);
  const unusedSections = [
    {
      section: 'Recent',
      items: createUnusedItems(recentDefinitions, 'recent ').slice(
        0,
        MAX_RECENT_ITEM_COUNT,
      ),
    },
    ...BEND_GROUPS.map(({label, bends}) => ({
      section: label,
      items: createUnusedItems(bends),
    })),
  ];
  const pinnedItem = unusedSections
    .flatMap(({items}) => items)
    .find(({key}) => key === pinnedKey);
  const usedItems = usedTypes
    .map((type, bendIndex) => ({
      // An imported Move can hold a type twice.
      key:
        usedTypes.indexOf(type) === bendIndex ? type : `${type} ${bendIndex}`,
      definition: getBendDefinition(type),
      bendIndex,
    }))
    .filter(({bendIndex}) => bendIndex !== pinnedItem?.bendIndex);

  return [{section: USED_SECTION, items: usedItems}, ...unusedSections].flatMap(
    ({section, items}) => {
      const matches = items.filter(isMatch).map((item) => ({...item, section}));
      return matches.length > 0 ? [{key: section, section}, ...matches] : [];
    },
  );
}
