import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {TopScrim, useServices} from '../../components';
import {selectProject} from '../../store/editor';
import {spacing} from '../../theme';
import StartThumbnail from './canvas/StartThumbnail';
import TouchLayer from './canvas/TouchLayer';
import {useCanvasRender} from './canvas/use-canvas-render';
import CanvasMessage from './CanvasMessage';
import EditorHeader from './EditorHeader';
import Toolbar from './Toolbar';
import {useCanvasLayout} from './use-canvas-layout';

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  belowHeader: {flex: 1, pointerEvents: 'box-none'},
  message: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});

/** The picture, its frames and the floating controls, in the space that the sheet leaves free. */
export default function EditorCanvas({
  screenSize,
  sheetLayout,
  isSheetOpen,
  onExit,
}) {
  const {PixelView} = useServices();
  const insets = useSafeAreaInsets();
  const background = useSelector((state) => selectProject(state).background);
  const [isViewMode, setIsViewMode] = useState(false);
  const [messageHeight, setMessageHeight] = useState(0);
  const {size, handleInsets, coveredHeight, coveredWidth} = useCanvasLayout({
    screenSize,
    sheetLayout,
    isSheetOpen,
    messageHeight,
  });
  const {pixelViewRef, status, retryRender} = useCanvasRender(size);
  const layerStyle = [
    StyleSheet.absoluteFill,
    {left: -coveredWidth / 2, right: coveredWidth / 2},
  ];

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: background}]}>
      <View style={layerStyle}>
        <StartThumbnail size={size} />
        <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      </View>
      <TopScrim background={background} />
      <View style={layerStyle}>
        <TouchLayer
          size={size}
          handleInsets={handleInsets}
          isViewMode={isViewMode}
        />
      </View>
      <View style={[styles.controls, {top: insets.top, bottom: coveredHeight}]}>
        <EditorHeader
          isAccumulating={status.phase === 'accumulating'}
          onExit={onExit}
        />
        <View style={[styles.belowHeader, {marginRight: coveredWidth}]}>
          <View style={styles.message}>
            <CanvasMessage
              status={status}
              canShowHints={!isSheetOpen}
              onRetry={retryRender}
              onHeightChange={setMessageHeight}
            />
          </View>
          <Toolbar
            isCompact={isSheetOpen}
            isViewMode={isViewMode}
            onViewModeChange={setIsViewMode}
          />
        </View>
      </View>
    </View>
  );
}
