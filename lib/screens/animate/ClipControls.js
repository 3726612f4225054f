import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Button, ScreenScrollView, Section} from '../../components';
import {createNextChange} from '../../project/clip';
import {LIMITS} from '../../project/limits';
import {spacing} from '../../theme';
import ChangeCard from './ChangeCard';
import ClipSettings from './ClipSettings';
import StarterPicker from './StarterPicker';

const MAX_CHANGE_COUNT = LIMITS.changeCount.max;

const styles = StyleSheet.create({
  // The button's own padding completes the right margin.
  heading: {paddingLeft: spacing.screen, paddingRight: spacing.sm},
  changes: {gap: spacing.sm},
});

/** The changes and settings of `clip`. `onChange` receives the changed fields. */
export default function ClipControls({project, clip, onChange}) {
  const {changes} = clip;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [expandedIndex, setExpandedIndex] = useState(null);

  function addChange() {
    setExpandedIndex(changes.length);
    onChange({changes: [...changes, createNextChange(project, changes)]});
  }

  function replaceChange(changeIndex, replacement) {
    onChange({
      changes: changes.map((change, index) =>
        index === changeIndex ? replacement : change,
      ),
    });
  }

  function removeChange(changeIndex) {
    setExpandedIndex(null);
    onChange({changes: changes.filter((_, index) => index !== changeIndex)});
  }

  function scrollToExpandedCard(changeIndex, {y}) {
    if (changeIndex === expandedIndex) {
      scrollViewRef.current.scrollTo({y, animated: !isMotionReduced});
    }
  }

  return (
    <>
      <Section
        title={`Changes · ${changes.length} of ${MAX_CHANGE_COUNT}`}
        action={
          <Button
            isCompact
            variant="text"
            label="Add change"
            icon={Plus}
            disabledReason={
              changes.length === MAX_CHANGE_COUNT &&
              `A clip holds up to ${MAX_CHANGE_COUNT} changes.`
            }
            onPress={addChange}
          />
        }
        style={styles.heading}
      />
      <ScreenScrollView hasFooter ref={scrollViewRef}>
        <View style={styles.changes}>
          {changes.length === 0 && (
            <StarterPicker project={project} onChoose={onChange} />
          )}
          {changes.map((change, index) => (
            <ChangeCard
              key={index}
              project={project}
              change={change}
              isExpanded={index === expandedIndex}
              onToggle={() =>
                setExpandedIndex(index === expandedIndex ? null : index)
              }
              onChange={(replacement) => replaceChange(index, replacement)}
              onRemove={() => removeChange(index)}
              onLayout={({nativeEvent}) =>
                scrollToExpandedCard(index, nativeEvent.layout)
              }
            />
          ))}
        </View>
        <ClipSettings clip={clip} onChange={onChange} />
      </ScreenScrollView>
    </>
  );
}
