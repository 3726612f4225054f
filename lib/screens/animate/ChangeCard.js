import Trash from 'lucide-react-native/icons/trash';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';

import {waitForDuration} from '../../cancellation';
import {Callout, Card, IconButton} from '../../components';
import {useJob, useServices} from '../../hooks';
import {hasProperty, rebaseChange} from '../../project/clip';
import {radii} from '../../theme';
import {getNoEffectReason, getPropertyLabel} from './change-text';
import ChangeEditor from './ChangeEditor';
import ChangeSummary from './ChangeSummary';
import {DEBOUNCE_MS} from './use-clip-preview';

/** See `measureMotion`. */
const MIN_VISIBLE_DISTANCE = 0.02;

const styles = StyleSheet.create({
  card: {padding: 0, borderRadius: radii.control},
});

/** Returns why `change` does not show, also where only rendering it can tell. */
function useWarning(project, change) {
  const {renderer} = useServices();
  const reason = getNoEffectReason(project, change);
  const {result: motion} = useJob(
    useCallback(
      async (signal) => {
        await waitForDuration(DEBOUNCE_MS, signal);
        return renderer.measureMotion(project, change, signal);
      },
      [change, project, renderer],
    ),
    !reason,
  );
  return motion?.distance < MIN_VISIBLE_DISTANCE
    ? 'Barely changes the picture'
    : reason;
}

/** One change of the clip. If its property no longer exists, it says so and can only be removed. */
export default function ChangeCard({
  project,
  change: storedChange,
  index,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
  onLayout,
}) {
  const warning = useWarning(project, storedChange);
  const removeButton = (
    <IconButton label="Remove change" icon={Trash} onPress={onRemove} />
  );
  if (!hasProperty(project, storedChange)) {
    return (
      <Callout
        title={getPropertyLabel(storedChange)}
        message={`${warning}, so the clip skips this change.`}
        action={removeButton}
      />
    );
  }
  const change = rebaseChange(project, storedChange);
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <ChangeSummary
        project={project}
        change={change}
        index={index}
        warning={warning}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <ChangeEditor project={project} change={change} onChange={onChange}>
          {removeButton}
        </ChangeEditor>
      )}
    </Card>
  );
}
