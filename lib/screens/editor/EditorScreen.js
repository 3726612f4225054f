import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {useBackButton, useLayoutSize} from '../../components';
import {selectOpenSheet, setOpenSheet} from '../../store/editor';
import {colors} from '../../theme';
import EditorCanvas from './EditorCanvas';
import {getSheetLayout} from './sheets/sheet-layout';
import SheetHost from './sheets/SheetHost';
import TabBar, {TAB_BAR_HEIGHT} from './TabBar';
import {useEditorExit} from './use-editor-exit';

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
  const sheetLayout =
    size &&
    getSheetLayout(size, {
      topInset: insets.top,
      tabBarHeight: TAB_BAR_HEIGHT + insets.bottom,
    });

  useBackButton(isSheetOpen ? () => dispatch(setOpenSheet(null)) : exitEditor);

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && (
        <>
          <EditorCanvas
            screenSize={size}
            sheetLayout={sheetLayout}
            isSheetOpen={isSheetOpen}
            onExit={exitEditor}
          />
          <SheetHost layout={sheetLayout} />
          <TabBar />
        </>
      )}
      {exitDialog}
    </View>
  );
}
