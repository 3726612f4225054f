import {useMemo} from 'react';

import {useFontScale} from '../../../../hooks';
import {spacing, typography} from '../../../../theme';

/** A closed row holds its label and two lines of its summary. */
const ROW_TEXT_HEIGHT =
  typography.bodyBold.lineHeight + 2 * typography.caption.lineHeight;

/**
 * Gives every item a known offset, so that the list can jump to one that is not mounted.
 * @param {import('./bend-list').BendListItem[]} items
 * @param {import('./bend-list').BendListItem | undefined} openItem
 * @param {number} panelHeight The measured height of the panel of `openItem`.
 * @returns {{
 *   headingHeight: number,
 *   rowHeight: number,
 *   layouts: {index: number, length: number, offset: number}[],
 * }} All lengths are in points.
 */
export function useItemLayouts(items, openItem, panelHeight) {
  const fontScale = Math.max(1, useFontScale());
  return useMemo(() => {
    const headingHeight =
      Math.ceil(typography.overline.lineHeight * fontScale) + spacing.md;
    const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * fontScale) + spacing.sm;
    let end = 0;
    const layouts = items.map((item, index) => {
      const length =
        (item.definition ? rowHeight : headingHeight) +
        (item === openItem ? panelHeight : 0);
      end += length;
      return {index, length, offset: end - length};
    });
    return {headingHeight, rowHeight, layouts};
  }, [fontScale, items, openItem, panelHeight]);
}
