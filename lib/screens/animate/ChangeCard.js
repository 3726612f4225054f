import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';

import {Callout, Card, IconButton} from '../../components';
import {hasProperty} from '../../project/clip';
import {getNoEffectReason, getPropertyLabel} from './change-text';
import ChangeEditor from './ChangeEditor';
import ChangeSummary from './ChangeSummary';

const styles = StyleSheet.create({
  card: {padding: 0},
});

/** One change of the clip. If its property no longer exists, it says so and can only be removed. */
export default function ChangeCard({
  project,
  change,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
  onLayout,
}) {
  const removeButton = (
    <IconButton label="Remove change" icon={Trash} onPress={onRemove} />
  );
  if (!hasProperty(project, change)) {
    return (
      <Callout
        title={getPropertyLabel(change)}
        message={`${getNoEffectReason(project, change)}, so the clip skips this change.`}
        action={removeButton}
      />
    );
  }
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <ChangeSummary
        project={project}
        change={change}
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
