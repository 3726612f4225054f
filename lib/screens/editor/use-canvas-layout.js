import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {insetViewport} from '../../engine/camera';
import {useFontScale} from '../../hooks';
import {sizes, spacing} from '../../theme';
import {useEasedValue} from './use-eased-value';

const TOOLBAR_ROW_HEIGHT = sizes.touchTarget + spacing.sm;

/**
 * Reserved for a hint, at the default text size. Other messages cover the image instead: they can
 * appear during a drag, when the image must not move.
 */
const HINT_HEIGHT = 80;

/** Over an image of less height, a full message would leave no space for the handles. */
const MIN_HEIGHT_FOR_FULL_MESSAGE = 240;

function getToolbarVariant(freeWidth, isSheetOpen) {
  if (freeWidth >= sizes.maxContentWidth) {
    return 'wide';
  }
  return isSheetOpen ? 'compact' : 'stacked';
}

/**
 * Fits the image into the space that the controls leave free, and follows the sheet.
 * @param {object} options
 * @param {import('../../engine/camera').Size} options.screenSize
 * @param {import('./sheets/sheet-layout').SheetLayout} options.sheetLayout
 * @param {boolean} options.isSheetOpen
 * @param {boolean} options.hasHint
 * @param {number} options.messageHeight Of the message above the toolbar, which can be the hint.
 * @returns {{
 *   size: import('../../engine/camera').Size,
 *   handleInsets: {bottom: number, horizontal: number},
 *   coveredHeight: number,
 *   coveredWidth: number,
 *   toolbarVariant: 'wide' | 'compact' | 'stacked',
 *   isMessageCompact: boolean,
 * }} The canvas keeps its `size` beside a sidebar, and moves left by half of `coveredWidth`.
 */
export function useCanvasLayout({
  screenSize,
  sheetLayout,
  isSheetOpen,
  hasHint,
  messageHeight,
}) {
  const fontScale = useFontScale();
  const headerHeight = useSafeAreaInsets().top + sizes.header;
  const {isSidebar, bottom, height} = sheetLayout;
  const sidebarWidth = isSheetOpen && isSidebar ? sizes.sidebar : 0;
  const toolbarVariant = getToolbarVariant(
    screenSize.width - sidebarWidth,
    isSheetOpen,
  );
  const toolbarHeight =
    (toolbarVariant === 'stacked' ? 2 : 1) * TOOLBAR_ROW_HEIGHT;
  const hintHeight = hasHint ? HINT_HEIGHT * fontScale : 0;
  const coveredWidth = useEasedValue(sidebarWidth);
  const coveredHeight = useEasedValue(
    isSheetOpen && !isSidebar ? bottom + height : bottom,
  );
  const bottomInset = coveredHeight + useEasedValue(toolbarHeight + hintHeight);
  const imageHeight = screenSize.height - headerHeight - bottomInset;
  const messageInset = Math.max(0, messageHeight - hintHeight);

  const size = useMemo(
    () => insetViewport(screenSize, headerHeight, bottomInset),
    [bottomInset, headerHeight, screenSize],
  );
  const handleInsets = useMemo(
    () => ({bottom: messageInset, horizontal: coveredWidth / 2}),
    [coveredWidth, messageInset],
  );
  return {
    size,
    handleInsets,
    coveredHeight,
    coveredWidth,
    toolbarVariant,
    isMessageCompact: imageHeight < MIN_HEIGHT_FOR_FULL_MESSAGE * fontScale,
  };
}
