import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {ConfirmDialog} from '../../components';
import {useBackButton, useLayoutSize} from '../../hooks';
import {stopEditing} from '../../store/autosave';
import {
  selectAreControlsHidden,
  selectOpenSheet,
  setControlsHidden,
  setOpenSheet,
} from '../../store/editor';
import {colors} from '../../theme';
import EditorCanvas from './EditorCanvas';
import {getSheetLayout} from './sheets/sheet-layout';
import SheetHost from './sheets/SheetHost';
import TabBar, {TAB_BAR_HEIGHT} from './TabBar';

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.canvas},
});

/** The open project on a full-bleed canvas, with the sheets that edit it. */
export default function EditorScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const isSheetOpen = useSelector(selectOpenSheet) !== null;
  const areControlsHidden = useSelector(selectAreControlsHidden);
  const navigation = useNavigation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const sheetLayout =
    size &&
    getSheetLayout(size, {
      topInset: insets.top,
      tabBarHeight: TAB_BAR_HEIGHT + insets.bottom,
    });

  async function exitEditor(options) {
    if (await dispatch(stopEditing(options))) {
      navigation.popTo('Menu');
    } else {
      setHasSaveFailed(true);
    }
  }

  useBackButton(() => {
    if (areControlsHidden) {
      dispatch(setControlsHidden(false));
    } else if (isSheetOpen) {
      dispatch(setOpenSheet(null));
    } else {
      exitEditor();
    }
  });

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {size && (
        <>
          <EditorCanvas
            screenSize={size}
            sheetLayout={sheetLayout}
            onExit={exitEditor}
          />
          {areControlsHidden ? (
            <StatusBar hidden />
          ) : (
            <>
              <SheetHost layout={sheetLayout} />
              <TabBar />
            </>
          )}
        </>
      )}
      {hasSaveFailed && (
        <ConfirmDialog
          isDestructive
          title="Leave without saving?"
          message="Your latest changes couldn’t be saved. Stay and free up some space to keep them."
          cancelLabel="Stay"
          confirmLabel="Leave"
          onConfirm={() => exitEditor({shouldDiscardEdits: true})}
          onDismiss={() => setHasSaveFailed(false)}
        />
      )}
    </View>
  );
}
