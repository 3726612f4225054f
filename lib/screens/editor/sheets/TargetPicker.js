import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';

import {Row} from '../../../components';
import {sizes} from '../../../theme';
import SheetHeader from './SheetHeader';
import TargetChip from './TargetChip';

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 1, borderRadius: sizes.touchTarget / 2},
  chips: {gap: 6},
});

/** A `SheetHeader` with a chip for each of `targetIds`, then `children`. */
export default function TargetPicker({targetIds, selectedTargetId, children}) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  // Half of the previous chip stays in view, to show that the row scrolls.
  const scrollOffset =
    (contentWidth * Math.max(0, targetIds.indexOf(selectedTargetId) - 0.5)) /
    targetIds.length;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: scrollOffset,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, scrollOffset]);

  return (
    <SheetHeader>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        style={styles.scroller}>
        <Row role="radiogroup" aria-label="Selected Move" style={styles.chips}>
          {targetIds.map((targetId) => (
            <TargetChip
              key={targetId}
              targetId={targetId}
              isSelected={targetId === selectedTargetId}
            />
          ))}
        </Row>
      </ScrollView>
      {children}
    </SheetHeader>
  );
}
