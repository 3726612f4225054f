import {BEND_GROUPS, getBendDefinition} from '../../../../engine/bends';

/**
 * A heading, or a bend. `bendIndex` is set for the target's own bends.
 * @typedef {{key: string, heading: string} |
 *   {key: string, definition: import('../../../../engine/bends').BendDefinition, bendIndex?: number}} BendListItem
 */

/**
 * @param {import('../../../../project/types').Bend[]} bends The target's own, which come first.
 * @param {string} query
 * @param {string | null} pinnedType Stays in its group even while the target uses it.
 * @returns {BendListItem[]} A bend keeps its key when it is added, so that its panel stays open.
 */
export function createBendListItems(bends, query, pinnedType) {
  const usedTypes = bends.map((bend) => bend.type);
  const usedItems = usedTypes.map((type, bendIndex) => ({
    // An imported Move can hold a type twice.
    key: usedTypes.indexOf(type) === bendIndex ? type : `${type} ${bendIndex}`,
    definition: getBendDefinition(type),
    bendIndex,
  }));
  const sections = [
    {heading: 'In use', items: usedItems.filter(({key}) => key !== pinnedType)},
    ...BEND_GROUPS.map((group) => ({
      heading: group.label,
      items: group.bends
        .filter(({type}) => type === pinnedType || !usedTypes.includes(type))
        .map(
          (definition) =>
            usedItems.find(({key}) => key === definition.type) ?? {
              key: definition.type,
              definition,
            },
        ),
    })),
  ];
  const searchText = query.trim().toLowerCase();
  const isMatch = ({definition: {type, label, summary}}) =>
    `${type} ${label} ${summary}`.toLowerCase().includes(searchText);
  return sections.flatMap(({heading, items}) => {
    const matches = items.filter(isMatch);
    return matches.length > 0 ? [{key: heading, heading}, ...matches] : [];
  });
}
