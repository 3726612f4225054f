import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {ScreenScrollView, Text} from '../../components';
import {isAlternating} from '../../project/clip';
import {spacing} from '../../theme';
import ChangeCard from './ChangeCard';

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingBottom: 0},
  hint: {paddingVertical: spacing.sm},
});

/**
 * The changes of `clip`. `onChange` receives the changed fields of the clip. `onSeek` receives the
 * fraction of the clip at which an edited start or end value shows.
 */
export default function ChangeList({
  project,
  clip,
  expandedIndex,
  onChange,
  onExpand,
  onSeek,
}) {
  const {changes} = clip;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);

  function replaceChange(changeIndex, replacement, editedField) {
    const endFraction = isAlternating(clip, replacement) ? 0.5 : 1;
    onSeek(editedField === 'to' ? endFraction : 0);
    onChange({
      changes: changes.map((change, index) =>
        index === changeIndex ? replacement : change,
      ),
    });
  }

  function removeChange(changeIndex) {
    onExpand(null);
    onChange({changes: changes.filter((_, index) => index !== changeIndex)});
  }

  function scrollToExpandedCard(changeIndex, {y}) {
    if (changeIndex === expandedIndex) {
      scrollViewRef.current.scrollTo({
        y: y - spacing.xs,
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <ScreenScrollView
      hasFooter
      ref={scrollViewRef}
      contentContainerStyle={styles.content}>
      {changes.length === 0 && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          Tap one or more loops, or add your own change.
        </Text>
      )}
      {changes.map((change, index) => (
        <ChangeCard
          key={index}
          project={project}
          change={change}
          index={index}
          isExpanded={index === expandedIndex}
          onToggle={() => onExpand(index === expandedIndex ? null : index)}
          onChange={(...edit) => replaceChange(index, ...edit)}
          onRemove={() => removeChange(index)}
          onLayout={({nativeEvent}) =>
            scrollToExpandedCard(index, nativeEvent.layout)
          }
        />
      ))}
    </ScreenScrollView>
  );
}
