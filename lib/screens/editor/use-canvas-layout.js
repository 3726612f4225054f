import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {insetViewport} from '../../engine/camera';
import {sizes, spacing} from '../../theme';

const TOOLBAR_HEIGHT = sizes.touchTarget + spacing.sm;

/**
 * Fits the image into the space that the controls leave free.
 * @param {object} options
 * @param {import('../../engine/camera').Size} options.screenSize
 * @param {import('./sheets/sheet-layout').SheetLayout} options.sheetLayout
 * @param {boolean} options.isSheetVisible
 * @returns {{
 *   size: import('../../engine/camera').Size,
 *   viewportHeight: number,
 *   sheetHeight: number,
 *   sidebarWidth: number,
 * }} The sheet covers either `sheetHeight` above the tab bar or `sidebarWidth`. The canvas keeps
 *   its `size` beside a sidebar, and moves left by half of `sidebarWidth`.
 */
export function useCanvasLayout({screenSize, sheetLayout, isSheetVisible}) {
  const {isSidebar, bottom, height} = sheetLayout;
  const sheetHeight = isSheetVisible && !isSidebar ? height : 0;
  const topInset = useSafeAreaInsets().top + sizes.header;
  const bottomInset = bottom + sheetHeight + TOOLBAR_HEIGHT;
  const size = useMemo(
    () => insetViewport(screenSize, topInset, bottomInset),
    [bottomInset, screenSize, topInset],
  );
  return {
    size,
    viewportHeight: screenSize.height - topInset - bottomInset,
    sheetHeight,
    sidebarWidth: isSheetVisible && isSidebar ? sizes.sidebar : 0,
  };
}
