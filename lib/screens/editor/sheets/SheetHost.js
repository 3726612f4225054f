import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDispatch, useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {useKeyboardHeight} from '../../../hooks';
import {selectOpenSheet, setOpenSheet} from '../../../store/editor';
import {colors, radii, sizes, spacing, TRANSITION_MS} from '../../../theme';
import BendsSheet from './bends/BendsSheet';
import CameraSheet from './CameraSheet';
import ColorSheet from './ColorSheet';
import LensSheet from './LensSheet';
import MovesSheet from './MovesSheet';
import {getSheetBounds} from './sheet-layout';
import SymmetrySheet from './SymmetrySheet';

const SHEETS = {
  moves: MovesSheet,
  bends: BendsSheet,
  color: ColorSheet,
  symmetry: SymmetrySheet,
  lens: LensSheet,
  camera: CameraSheet,
};

/** With a height in points, the sheet can be left part open when the window is resized. */
const SNAP_POINTS = ['100%'];

const ANIMATION_CONFIG = {duration: TRANSITION_MS};

/** The sheet takes only vertical drags, so that its row of Moves can scroll. */
const DRAG_THRESHOLDS = [-10, 10];

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
  sidebar: {right: spacing.lg, width: sizes.sidebar - spacing.lg},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {alignItems: 'center', padding: spacing.sm},
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
});

// The library's own background and handle announce themselves as sliders.
function SheetBackground({style}) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

/**
 * Shows the open sheet in its `SheetLayout`. The sheet rises with the keyboard only while its
 * content reports a search, and so stays still behind a dialog.
 */
export default function SheetHost({layout}) {
  const dispatch = useDispatch();
  const openSheet = useSelector(selectOpenSheet);
  const keyboardHeight = useKeyboardHeight();
  const [isSearching, setIsSearching] = useState(false);
  const sheetRef = useRef(null);
  // The content stays mounted until the sheet has slid away.
  const [mountedSheet, setMountedSheet] = useState(null);
  if (openSheet !== null && openSheet !== mountedSheet) {
    setMountedSheet(openSheet);
  }

  useEffect(() => {
    if (openSheet === null) {
      sheetRef.current?.close();
    } else {
      sheetRef.current?.expand();
    }
  }, [openSheet]);

  // The sheet ignores `close` until it has begun to open. A running animation keeps the callbacks
  // that it started with.
  const repeatIgnoredClose = useLatestCallback((snapIndex) => {
    if (snapIndex === 0 && openSheet === null) {
      sheetRef.current?.close();
    }
  });

  const unmountSheet = useLatestCallback(() => {
    dispatch(setOpenSheet(null));
    setMountedSheet(null);
  });

  // `onClose` follows an animation, and a sheet that is dragged fully out of view needs none.
  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => animatedIndex.get() > -1,
    (isVisible, wasVisible) => {
      if (wasVisible && !isVisible) {
        scheduleOnRN(unmountSheet);
      }
    },
  );

  if (mountedSheet === null) {
    return null;
  }
  const SheetContent = SHEETS[mountedSheet];
  return (
    <View
      style={[
        styles.container,
        layout.isSidebar && styles.sidebar,
        getSheetBounds(layout, isSearching ? keyboardHeight : 0),
      ]}>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        activeOffsetY={DRAG_THRESHOLDS}
        onChange={repeatIgnoredClose}
        onClose={unmountSheet}>
        <SheetContent onSearchingChange={setIsSearching} />
      </BottomSheet>
    </View>
  );
}
