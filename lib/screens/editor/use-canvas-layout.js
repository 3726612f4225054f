import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {insetViewport} from '../../engine/camera';
import {sizes, spacing} from '../../theme';
import {useEasedValue} from './use-eased-value';

const TOOLBAR_ROW_HEIGHT = sizes.touchTarget + spacing.sm;

/**
 * Fits the picture into the space that the controls leave free, and follows the sheet.
 * @param {object} options
 * @param {import('../../engine/camera').Size} options.screenSize
 * @param {import('./sheets/sheet-layout').SheetLayout} options.sheetLayout
 * @param {boolean} options.isSheetOpen
 * @param {number} options.messageHeight Of the message that covers the top of the picture.
 * @returns {{
 *   size: import('../../engine/camera').Size,
 *   handleInsets: {top: number, horizontal: number},
 *   coveredHeight: number,
 *   coveredWidth: number,
 * }} The canvas keeps its `size` beside a sidebar, and moves left by half of `coveredWidth`.
 */
export function useCanvasLayout({
  screenSize,
  sheetLayout,
  isSheetOpen,
  messageHeight,
}) {
  const headerHeight = useSafeAreaInsets().top + sizes.header;
  const {isSidebar, bottom, height} = sheetLayout;
  const coveredWidth = useEasedValue(
    isSheetOpen && isSidebar ? sizes.sidebar : 0,
  );
  const coveredHeight = useEasedValue(
    isSheetOpen && !isSidebar ? bottom + height : bottom,
  );
  const toolbarHeight = useEasedValue(
    (isSheetOpen ? 1 : 2) * TOOLBAR_ROW_HEIGHT,
  );
  const bottomInset = coveredHeight + toolbarHeight;
  // The handles keep at least half of the picture's height.
  const messageInset = Math.min(
    messageHeight,
    (screenSize.height - headerHeight - bottomInset) / 2,
  );

  const size = useMemo(
    () => insetViewport(screenSize, headerHeight, bottomInset),
    [bottomInset, headerHeight, screenSize],
  );
  const handleInsets = useMemo(
    () => ({top: messageInset, horizontal: coveredWidth / 2}),
    [coveredWidth, messageInset],
  );
  return {size, handleInsets, coveredHeight, coveredWidth};
}
