import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {useBackButton, useLayoutSize} from '../../components';
import {selectOpenSheet, setOpenSheet} from '../../store/editor';
import {colors} from '../../theme';
import EditorCanvas from './EditorCanvas';
import SheetHost from './sheets/SheetHost';
import TabBar, {TAB_BAR_HEIGHT} from './TabBar';
import {useEditorExit} from './use-editor-exit';

/** The share of the screen that a sheet and the tab bar may cover together. */
const MAX_COVERED_FRACTION = 0.495;
const MAX_SHEET_HEIGHT = 420;

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.canvas},
});

/** The open project on a full-bleed canvas, with the sheets that edit it. */
export default function EditorScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const isSheetOpen = useSelector(selectOpenSheet) !== null;
  const {exitEditor, exitDialog} = useEditorExit();
  const tabBarHeight = TAB_BAR_HEIGHT + insets.bottom;
  const sheetHeight =
    size &&
    Math.min(
      Math.floor(size.height * MAX_COVERED_FRACTION) - tabBarHeight,
      MAX_SHEET_HEIGHT,
    );

  useBackButton(isSheetOpen ? () => dispatch(setOpenSheet(null)) : exitEditor);

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && (
        <>
          <EditorCanvas
            screenSize={size}
            coveredHeight={tabBarHeight + (isSheetOpen ? sheetHeight : 0)}
            isSheetOpen={isSheetOpen}
            onExit={exitEditor}
          />
          <SheetHost height={sheetHeight} bottom={tabBarHeight} />
          <TabBar />
        </>
      )}
      {exitDialog}
    </View>
  );
}
