import {useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {sizes, spacing} from '../../../theme';
import {SheetScrollContext} from './SheetScrollView';

/** Keeps the control that expanded the content in view. */
const SCROLL_MARGIN = sizes.button + spacing.sm;

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});

/** Scrolls itself into view when it appears. It must be a direct child of a `SheetScrollView`. */
export default function ExpandedContent({children}) {
  const scrollViewRef = useContext(SheetScrollContext);
  const isMotionReduced = useReducedMotion();
  const [top, setTop] = useState(null);

  useEffect(() => {
    if (top !== null) {
      scrollViewRef.current.scrollTo({
        y: top - SCROLL_MARGIN,
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, scrollViewRef, top]);

  return (
    <View
      onLayout={({nativeEvent}) => setTop(top ?? nativeEvent.layout.y)}
      style={styles.content}>
      {children}
    </View>
  );
}
