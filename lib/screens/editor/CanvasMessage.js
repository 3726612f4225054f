import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button, Callout, useSetting} from '../../components';
import {flushAutosave, selectSaveStatus} from '../../store/autosave';
import CoverageCallout from './CoverageCallout';
import Hints from './Hints';
import MeasuredView from './MeasuredView';

/** Shows the most urgent of: a failure, the reason for an empty canvas, and the first-time hints. */
export default function CanvasMessage({
  status,
  canShowHints,
  onRetry,
  onHeightChange,
}) {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(
    (state) => selectSaveStatus(state) === 'failed',
  );
  const [hasSeenHints, setHasSeenHints] = useSetting('hasSeenEditorHints');
  const [areHintsPending, setAreHintsPending] = useState(!hasSeenHints);

  useEffect(() => {
    if (areHintsPending) {
      setHasSeenHints(true);
    }
  }, [areHintsPending, setHasSeenHints]);

  function renderMessage() {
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
      return <CoverageCallout coverage={status.coverage} />;
    }
    return (
      areHintsPending &&
      canShowHints && <Hints onFinish={() => setAreHintsPending(false)} />
    );
  }

  const message = renderMessage();
  return (
    message && (
      <MeasuredView onHeightChange={onHeightChange}>{message}</MeasuredView>
    )
  );
}
