import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
});

/** The scrolling body of a sheet. */
export default function SheetScrollView({children}) {
  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      {children}
    </BottomSheetScrollView>
  );
}
