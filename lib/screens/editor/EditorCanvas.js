import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector, useStore} from 'react-redux';

import {LiveImage, TopScrim} from '../../components';
import {useLiveRender} from '../../hooks';
import {selectDisplayedProject, selectProject} from '../../store/editor';
import {sizes, spacing} from '../../theme';
import StartThumbnail from './canvas/StartThumbnail';
import TouchLayer from './canvas/TouchLayer';
import EditorHeader from './EditorHeader';
import CanvasMessage from './messages/CanvasMessage';
import {useHints} from './messages/use-hints';
import Toolbar from './Toolbar';
import {useCanvasLayout} from './use-canvas-layout';

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  footer: {alignSelf: 'center', width: '100%', pointerEvents: 'box-none'},
  footerAboveSheet: {maxWidth: sizes.maxContentWidth},
});

/**
 * `useLiveRender` for the open project. Edits go from the store straight to the workers, without
 * waiting for React.
 */
function useCanvasRender(size) {
  const store = useStore();
  const {showProject, ...liveRender} = useLiveRender(size);
  useEffect(() => {
    const showStoredProject = () =>
      showProject(selectDisplayedProject(store.getState()));
    showStoredProject();
    return store.subscribe(showStoredProject);
  }, [showProject, store]);
  return liveRender;
}

/** The image, its frames and the floating controls, in the space that the sheet leaves free. */
export default function EditorCanvas({
  screenSize,
  sheetLayout,
  isSheetOpen,
  onExit,
}) {
  const insets = useSafeAreaInsets();
  const background = useSelector((state) => selectProject(state).background);
  const [isViewMode, setIsViewMode] = useState(false);
  const [messageHeight, setMessageHeight] = useState(0);
  const currentHint = useHints();
  const hint = isSheetOpen ? null : currentHint;
  const {
    size,
    handleInsets,
    coveredHeight,
    coveredWidth,
    toolbarVariant,
    isMessageCompact,
  } = useCanvasLayout({
    screenSize,
    sheetLayout,
    isSheetOpen,
    hasHint: hint !== null,
    messageHeight,
  });
  const {imageProps, status, retryRender} = useCanvasRender(size);
  const layerStyle = [
    StyleSheet.absoluteFill,
    {left: -coveredWidth / 2, right: coveredWidth / 2},
  ];

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: background}]}>
      <View style={layerStyle}>
        <LiveImage {...imageProps}>
          <StartThumbnail size={size} />
        </LiveImage>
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
          isAccumulating={
            status.phase === 'accumulating' && status.coverage === 'normal'
          }
          onExit={onExit}
        />
        <View
          style={[
            styles.footer,
            sheetLayout.isSidebar
              ? {paddingRight: coveredWidth}
              : styles.footerAboveSheet,
          ]}>
          <CanvasMessage
            status={status}
            hint={hint}
            isCompact={isMessageCompact}
            onRetryRender={retryRender}
            onHeightChange={setMessageHeight}
          />
          <Toolbar
            variant={toolbarVariant}
            isViewMode={isViewMode}
            onViewModeChange={setIsViewMode}
          />
        </View>
      </View>
    </View>
  );
}
