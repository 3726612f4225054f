import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {waitForDuration} from '../../cancellation';
import {Button, Spinner} from '../../components';
import {Chip} from '../../components/output';
import {useIsTablet, useJob, useServices} from '../../hooks';
import {createNextChange, isSameProperty} from '../../project/clip';
import {LIMITS} from '../../project/limits';
import {spacing} from '../../theme';
import {PARAM_TEXTS} from './change-text';
import {DEBOUNCE_MS} from './use-clip-preview';

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  wrappedContent: {flexDirection: 'row', flexWrap: 'wrap'},
});

/** Keeps the previous starters while those of a new framing are measured. */
function useStarters(project) {
  const {renderer} = useServices();
  const [starters, setStarters] = useState([]);
  const {status} = useJob(
    useCallback(
      async (signal) => {
        // The search occupies every worker, so the preview draws first.
        await waitForDuration(DEBOUNCE_MS, signal);
        setStarters(await renderer.findStarters(project, signal));
      },
      [project, renderer],
    ),
  );
  return {starters, isLoading: status === 'pending' && starters.length === 0};
}

/** "Add change", and a chip that adds or removes each starter that moves `project`. */
export default function StarterBar({
  project,
  clip,
  isHidden,
  onChange,
  onExpand,
}) {
  const {changes, loopMode} = clip;
  const isTablet = useIsTablet();
  const {starters, isLoading} = useStarters(project);
  const limitReason =
    changes.length === LIMITS.changeCount.max &&
    `A clip can have up to ${LIMITS.changeCount.max} changes.`;

  function addChange() {
    onExpand(changes.length);
    onChange({changes: [...changes, createNextChange(project, changes)]});
  }

  function renderStarter(starter) {
    const {starterLabel, description} = PARAM_TEXTS[starter.param];
    const otherChanges = changes.filter(
      (change) => !isSameProperty(change, starter),
    );
    const isAdded = otherChanges.length < changes.length;
    const toggledFields = isAdded
      ? {changes: otherChanges}
      : {
          changes: [...changes, starter],
          loopMode: loopMode === 'restart' ? 'seamless' : loopMode,
        };
    return (
      <Chip
        key={starter.param}
        role="checkbox"
        label={starterLabel}
        accessibilityHint={description}
        isChecked={isAdded}
        disabledReason={!isAdded && limitReason}
        onPress={() => {
          onExpand(null);
          onChange(toggledFields);
        }}
      />
    );
  }

  return (
    !isHidden && (
      <ScrollView
        horizontal={!isTablet}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        style={styles.bar}
        contentContainerStyle={[
          styles.content,
          isTablet && styles.wrappedContent,
        ]}>
        <Button
          isCompact
          label="Add change"
          icon={Plus}
          disabledReason={limitReason}
          onPress={addChange}
        />
        {starters.map(renderStarter)}
        {isLoading && <Spinner label="Finding loops that suit this piece" />}
      </ScrollView>
    )
  );
}
