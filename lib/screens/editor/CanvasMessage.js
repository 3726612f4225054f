import CircleDot from 'lucide-react-native/icons/circle-dot';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button, Callout} from '../../components';
import {flushAutosave, selectSaveStatus} from '../../store/autosave';
import {fitView, selectCanUndo, undoEdit} from '../../store/editor';
import {selectSettings, updateSettings} from '../../store/settings';
import Hints from './Hints';

const COVERAGE_MESSAGES = {
  empty: {
    icon: EyeOff,
    title: 'Nothing is in view',
    message: 'Every point has left the canvas.',
  },
  collapsed: {
    icon: CircleDot,
    title: 'The picture shrank to a dot',
    message: 'Pull the Moves apart, or add another.',
  },
};

/** Shows the most urgent of: a failure, the reason for an empty canvas, and the first-time hints. */
export default function CanvasMessage({status, canShowHints, onRetry}) {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(
    (state) => selectSaveStatus(state) === 'failed',
  );
  const canUndo = useSelector(selectCanUndo);
  const hasSeenHints = useSelector(
    (state) => selectSettings(state).hasSeenEditorHints,
  );
  const [areHintsPending, setAreHintsPending] = useState(!hasSeenHints);

  useEffect(() => {
    if (areHintsPending) {
      dispatch(updateSettings({hasSeenEditorHints: true}));
    }
  }, [areHintsPending, dispatch]);

  if (hasSaveFailed) {
    return (
      <Callout
        title="Not saved"
        message="Your changes are still here. Free up some space, then retry."
        action={
          <Button
            isCompact
            label="Retry"
            onPress={() => dispatch(flushAutosave())}
          />
        }
      />
    );
  }
  if (status.phase === 'failed') {
    return (
      <Callout
        title="The picture stopped drawing"
        message="Your piece is safe."
        action={<Button isCompact label="Retry" onPress={onRetry} />}
      />
    );
  }
  if (status.coverage !== 'normal') {
    return (
      <Callout {...COVERAGE_MESSAGES[status.coverage]} color="secondary">
        <Button
          isCompact
          label="Fit"
          accessibilityLabel="Fit the picture"
          onPress={() => dispatch(fitView())}
        />
        {canUndo && (
          <Button
            isCompact
            label="Undo"
            accessibilityLabel="Undo the last change"
            onPress={() => dispatch(undoEdit())}
          />
        )}
      </Callout>
    );
  }
  return (
    areHintsPending &&
    canShowHints && <Hints onFinish={() => setAreHintsPending(false)} />
  );
}
