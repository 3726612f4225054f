import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {selectOpenSheet, setOpenSheet} from '../../../store/editor';
import {contentColumn, sizes, spacing} from '../../../theme';
import BendsSheet from './bends/BendsSheet';
import CameraSheet from './CameraSheet';
import ColorSheet from './color/ColorSheet';
import LensSheet from './LensSheet';
import MovesSheet from './moves/MovesSheet';
import Sheet from './Sheet';
import SymmetrySheet from './SymmetrySheet';

const SHEETS = {
  moves: MovesSheet,
  bends: BendsSheet,
  color: ColorSheet,
  symmetry: SymmetrySheet,
  lens: LensSheet,
  camera: CameraSheet,
};

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sidebar: {right: spacing.lg, width: sizes.sidebar - spacing.lg},
});

/** Mounts a `Sheet` exactly while the store names one, so that no other open state exists. */
export default function SheetHost({layout}) {
  const dispatch = useDispatch();
  const openSheet = useSelector(selectOpenSheet);
  return (
    <View
      style={[
        styles.container,
        layout.isSidebar && styles.sidebar,
        {bottom: layout.bottom, height: layout.maxHeight},
      ]}>
      {openSheet !== null && (
        <Sheet
          // The library can leave a sheet between its snap points when the window is resized.
          key={layout.maxHeight}
          layout={layout}
          content={SHEETS[openSheet]}
          isExpandable={
            openSheet === 'bends' && layout.height < layout.maxHeight
          }
          onDismiss={() => dispatch(setOpenSheet(null))}
        />
      )}
    </View>
  );
}
