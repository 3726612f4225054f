import {useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../theme';
import {SheetScrollContext} from './SheetScrollView';

/** Keeps the control that expanded the content in view. */
const SCROLL_MARGIN = sizes.button + spacing.sm;

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});

/** Scrolls itself into view when it appears. It must be a direct child of a `SheetScrollView`. */
export default function ExpandedContent({children}) {
  const scrollToOffset = useContext(SheetScrollContext);
  const [top, setTop] = useState(null);

  useEffect(() => {
    if (top !== null) {
      scrollToOffset(top - SCROLL_MARGIN);
    }
  }, [scrollToOffset, top]);

  return (
    <View
      onLayout={({nativeEvent}) => setTop(top ?? nativeEvent.layout.y)}
      style={styles.content}>
      {children}
    </View>
  );
}
