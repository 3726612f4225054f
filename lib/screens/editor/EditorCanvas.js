import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TopScrim, useServices} from '../../components';
import {insetViewport} from '../../engine/camera';
import {sizes, spacing} from '../../theme';
import StartThumbnail from './canvas/StartThumbnail';
import TouchLayer from './canvas/TouchLayer';
import {useCanvasRender} from './canvas/use-canvas-render';
import CanvasMessage from './CanvasMessage';
import EditorHeader from './EditorHeader';
import Toolbar from './Toolbar';
import {useEasedValue} from './use-eased-value';

const TOOLBAR_ROW_HEIGHT = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    pointerEvents: 'box-none',
  },
});

/** The picture, its frames and the floating controls, laid out above `coveredHeight`. */
export default function EditorCanvas({
  screenSize,
  coveredHeight,
  isSheetOpen,
  onExit,
}) {
  const {PixelView} = useServices();
  const insets = useSafeAreaInsets();
  const [isViewMode, setIsViewMode] = useState(false);
  const bottom = useEasedValue(coveredHeight);
  const toolbarHeight = useEasedValue(
    (isSheetOpen ? 1 : 2) * TOOLBAR_ROW_HEIGHT,
  );
  const size = useMemo(
    () =>
      insetViewport(
        screenSize,
        insets.top + sizes.header,
        bottom + toolbarHeight,
      ),
    [bottom, insets.top, screenSize, toolbarHeight],
  );
  const {pixelViewRef, status, retryRender} = useCanvasRender(size);

  return (
    <>
      <StartThumbnail size={size} />
      <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      <TopScrim />
      <TouchLayer size={size} isViewMode={isViewMode} />
      <View style={[styles.controls, {top: insets.top, bottom}]}>
        <EditorHeader
          isAccumulating={status.phase === 'accumulating'}
          onExit={onExit}
        />
        <View style={styles.message}>
          <CanvasMessage
            status={status}
            canShowHints={!isSheetOpen}
            onRetry={retryRender}
          />
        </View>
        <Toolbar
          isCompact={isSheetOpen}
          isViewMode={isViewMode}
          onViewModeChange={setIsViewMode}
        />
      </View>
    </>
  );
}
