import {useDispatch, useSelector} from 'react-redux';

import {Button, Callout, Row} from '../../components';
import {fitView, selectCanUndo, undoEdit} from '../../store/editor';

const COVERAGE_MESSAGES = {
  empty: {
    title: 'Nothing is in view',
    message: 'Every point has left the canvas.',
  },
  collapsed: {
    title: 'The picture shrank to a dot',
    message: 'Pull the Moves apart, or add another.',
  },
};

/** Explains an empty canvas. It has no icon, so that it is short enough to leave the handles in view. */
export default function CoverageCallout({coverage}) {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const actions = (
    <Row>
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
    </Row>
  );
  return (
    <Callout {...COVERAGE_MESSAGES[coverage]} icon={null} action={actions} />
  );
}
