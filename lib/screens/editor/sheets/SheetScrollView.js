import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {createContext, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

/** Holds the ref of the enclosing `SheetScrollView`. */
export const SheetScrollContext = createContext(null);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
});

/** The scrolling body of a sheet. */
export default function SheetScrollView({children}) {
  const scrollViewRef = useRef(null);
  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}>
      <SheetScrollContext value={scrollViewRef}>{children}</SheetScrollContext>
    </BottomSheetScrollView>
  );
}
