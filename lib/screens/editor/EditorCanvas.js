import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {LiveImage, TopScrim} from '../../components';
import {useFontScale, useLayoutSize} from '../../hooks';
import {
  selectAreControlsHidden,
  selectOpenSheet,
  selectProject,
} from '../../store/editor';
import {sizes, spacing} from '../../theme';
import StartThumbnail from './canvas/StartThumbnail';
import TouchLayer from './canvas/TouchLayer';
import EditorHeader from './EditorHeader';
import FineDragButton from './FineDragButton';
import CanvasBanner from './messages/CanvasBanner';
import {useCanvasMessage} from './messages/use-canvas-message';
import Toolbar from './Toolbar';
import {useCanvasLayout} from './use-canvas-layout';
import {useCanvasRender} from './use-canvas-render';
import {useTranslationStyle} from './use-translation-style';

/** At the default text size. Over a viewport of less height, a message shows only its title. */
const MIN_HEIGHT_FOR_FULL_MESSAGE = 240;

const styles = StyleSheet.create({
  header: {marginHorizontal: spacing.md, pointerEvents: 'box-none'},
  footer: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});

/** The image, its handles and the floating controls, in the space that the sheet leaves free. */
export default function EditorCanvas({screenSize, sheetLayout, onExit}) {
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const background = useSelector((state) => selectProject(state).background);
  const hasControls = !useSelector(selectAreControlsHidden);
  const isSheetVisible = useSelector(selectOpenSheet) !== null && hasControls;
  const {size, viewportHeight, sheetHeight, sidebarWidth} = useCanvasLayout({
    screenSize,
    sheetLayout,
    isSheetVisible,
  });
  const {imageProps, transitionStyle, status, retryRender} =
    useCanvasRender(size);
  const isCompact = viewportHeight < MIN_HEIGHT_FOR_FULL_MESSAGE * fontScale;
  const message = useCanvasMessage(status, !isSheetVisible);
  const [messageSize, handleMessageLayout] = useLayoutSize();
  const messageInset =
    message && messageSize ? messageSize.height + spacing.sm : 0;
  const handleInsets = useMemo(
    () => ({
      top: isSheetVisible ? 0 : sizes.touchTarget,
      bottom: messageInset,
      horizontal: sidebarWidth / 2,
    }),
    [isSheetVisible, messageInset, sidebarWidth],
  );
  const imageStyle = useTranslationStyle(-sidebarWidth / 2, 0);
  const footerStyle = useTranslationStyle(-sidebarWidth / 2, -sheetHeight);
  const footerBounds = {
    bottom: sheetLayout.bottom,
    width: screenSize.width - (sheetLayout.isSidebar ? sizes.sidebar : 0),
  };

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: background}]}>
      <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
        <LiveImage {...imageProps}>
          <StartThumbnail size={size} />
        </LiveImage>
      </Animated.View>
      {hasControls && <TopScrim background={background} />}
      <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
        <TouchLayer
          size={size}
          handleInsets={handleInsets}
          handlesStyle={transitionStyle}
        />
      </Animated.View>
      {hasControls && (
        <>
          <View style={[styles.header, {marginTop: insets.top}]}>
            <EditorHeader
              isAccumulating={
                status.phase === 'accumulating' && status.coverage === 'normal'
              }
              onExit={onExit}
            />
            {!isSheetVisible && <FineDragButton />}
          </View>
          <Animated.View style={[styles.footer, footerBounds, footerStyle]}>
            {message && (
              <View testID="canvas-message" onLayout={handleMessageLayout}>
                <CanvasBanner
                  message={message}
                  isCompact={isCompact}
                  onRetryRender={retryRender}
                />
              </View>
            )}
            <Toolbar />
          </Animated.View>
        </>
      )}
    </View>
  );
}
